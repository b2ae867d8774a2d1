import { isAxiosError, type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';

import type { FileSystem, LocalFile } from '../services/types';
import { uploadFile, type StoredFile } from './generated/client';
import { REQUEST_TIMEOUT_MS } from './httpClient';

type ProgressListener = (fraction: number) => void;

/** Times out after 20 s without progress: a large file on a weak signal takes longer in all. */
export async function runTransfer<T>(
  send: (options: AxiosRequestConfig) => Promise<T>,
  onUploadProgress?: ProgressListener,
): Promise<T> {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let timer = startTimer();

  function handleProgress(event: AxiosProgressEvent) {
    clearTimeout(timer);
    timer = startTimer();
    if (event.upload) {
      onUploadProgress?.(event.progress ?? 0);
    }
  }

  try {
    return await send({
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: handleProgress,
      onDownloadProgress: handleProgress,
    });
  } catch (error) {
    await decodeErrorBody(error);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** A download receives its error body as a Blob, which this replaces with the JSON that it holds. */
async function decodeErrorBody(error: unknown): Promise<void> {
  if (isAxiosError(error) && error.response?.data instanceof Blob) {
    // React Native's Blob has no `text()`. A proxy's error body is not JSON.
    error.response.data = await new Response(error.response.data).json().catch(() => undefined);
  }
}

export async function uploadLocalFile(
  fileSystem: FileSystem,
  file: LocalFile,
  onProgress?: ProgressListener,
): Promise<StoredFile> {
  const part = await fileSystem.createFormDataPart(file);
  return runTransfer(options => uploadFile({ file: part }, options), onProgress);
}
