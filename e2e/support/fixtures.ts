import { test as base, expect, type APIRequestContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Session } from '../../src/shared/api/generated/client';

interface Fixtures {
  /** A new account. */
  session: Session;
  /** Calls the API as that account. Paths have no leading slash. A 4xx or 5xx throws. */
  api: APIRequestContext;
}

/** `page` is signed in to the account of `session`. */
export const test = base.extend<Fixtures>({
  async session({ baseURL }, provide) {
    const response = await fetch(`${baseURL}/api/dev/sessions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email: createUniqueEmail() }),
    });
    await provide(await response.json());
  },

  async api({ playwright, baseURL, session }, provide) {
    const api = await playwright.request.newContext({
      baseURL: `${baseURL}/api/`,
      extraHTTPHeaders: { Authorization: `Bearer ${session.token}` },
      failOnStatusCode: true,
    });
    await provide(api);
    await api.dispose();
  },

  async storageState({ baseURL, session }, provide) {
    const value = JSON.stringify({ token: session.token, userId: session.user.id });
    await provide({
      cookies: [],
      origins: [{ origin: baseURL!, localStorage: [{ name: 'session', value }] }],
    });
  },
});

export function createUniqueEmail(): string {
  return `office-${randomUUID().slice(0, 8)}@ridgeline.example`;
}

export { expect };
