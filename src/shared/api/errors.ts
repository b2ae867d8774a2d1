import { HttpStatusCode, isAxiosError } from 'axios';
import { t } from 'i18next';

import type { ErrorBody } from './generated/client';

export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** Whether the server refused the request itself, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): boolean {
  const code = getErrorCode(error);
  const isRateLimited = getHttpStatus(error) === HttpStatusCode.TooManyRequests;
  return code !== undefined && code !== 'unauthorized' && code !== 'internal' && !isRateLimited;
}

export function isConflict(error: unknown): boolean {
  return getHttpStatus(error) === HttpStatusCode.Conflict;
}

export function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error)?.code;
}

/** Returns text for the user: the server's message if it sent one. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) {
    return t('needsConnection');
  }
  return getErrorBody(error)?.message ?? t('unexpectedError');
}

function getHttpStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** The fields are absent when a proxy answers instead of the server. */
function getErrorBody(error: unknown): Partial<ErrorBody> | undefined {
  return isAxiosError<Partial<ErrorBody>>(error) ? error.response?.data : undefined;
}
