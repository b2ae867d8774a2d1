import AxiosMockAdapter from 'axios-mock-adapter';

import type { ErrorBody } from '../src/shared/api';
import { httpClient } from '../src/shared/api/httpClient';

const MATCHERS = {
  GET: 'onGet',
  POST: 'onPost',
  PUT: 'onPut',
  PATCH: 'onPatch',
  DELETE: 'onDelete',
} as const;

type Method = keyof typeof MATCHERS;

/** Answers the app's requests. A route without a stub returns 404. */
export const mockApi = new AxiosMockAdapter(httpClient);

/** A later stub of the same route replaces the earlier one. */
export function stubResponse<Body>(method: Method, path: string, body: Body) {
  mockApi[MATCHERS[method]](path).reply(200, body);
}

export function stubError(method: Method, path: string, status: number, body: ErrorBody) {
  mockApi[MATCHERS[method]](path).reply(status, body);
}

/** Leaves the route's requests pending. */
export function stubNoResponse(method: Method, path: string) {
  mockApi[MATCHERS[method]](path).reply(() => new Promise(() => {}));
}

/** The JSON bodies that the app has sent to a route, oldest first. */
export function listRequestBodies(method: Method, path: string): unknown[] {
  return mockApi.history
    .filter(request => request.method === method.toLowerCase() && request.url === path)
    .map(request => JSON.parse(request.data ?? 'null'));
}
