import { isAxiosError } from 'axios';
import i18next from 'i18next';
import {
  createContext,
  useCallback,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import { httpClient } from '../api/httpClient';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useServices, type KeyValueStorage, type StoredSession } from '../services';

interface SessionContextValue {
  /** Null while signed out, like `userStorage`. */
  userId: string | null;
  /** Holds this user's cache and queued edits. */
  userStorage: KeyValueStorage | null;
  startSession(session: StoredSession): Promise<void>;
  /** Signs out and deletes what the phone stores for this user. */
  endSession(): Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);
SessionContext.displayName = 'SessionContext';

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext);
}

type SessionProviderProps = PropsWithChildren<{ initialSession: StoredSession | null }>;

export function SessionProvider({ initialSession, children }: SessionProviderProps) {
  const { apiUrl, keychain, fileSystem, notifications, openStorage } = useServices();
  const [session, setSession] = useState(initialSession);

  // A 401 keeps the user's storage, so that queued edits sync after the next sign-in.
  const discardToken = useCallback(async () => {
    setSession(null);
    await keychain.clearSession();
    await notifications.replaceScheduled([]);
  }, [keychain, notifications]);

  // A layout effect runs before the effects in which children start their requests.
  useLayoutEffect(
    () => addInterceptors(apiUrl, session?.token, discardToken),
    [apiUrl, session, discardToken],
  );

  const value = useMemo<SessionContextValue>(() => {
    const userStorage = session && openStorage(`user-${session.userId}`);
    return {
      userId: session?.userId ?? null,
      userStorage,
      async startSession(newSession) {
        await keychain.saveSession(newSession);
        setSession(newSession);
      },
      async endSession() {
        await discardToken();
        await userStorage?.clear();
        if (session) {
          await fileSystem.deleteUserFiles(session.userId);
        }
      },
    };
  }, [session, keychain, fileSystem, openStorage, discardToken]);

  return <SessionContext value={value}>{children}</SessionContext>;
}

/** Returns a function that removes the interceptors. */
function addInterceptors(apiUrl: string, token: string | undefined, onUnauthorized: () => void) {
  const { request, response } = httpClient.interceptors;
  let isCurrentSession = true;
  const requestInterceptorId = request.use(config => {
    config.baseURL = apiUrl;
    config.headers.set('Accept-Language', i18next.language);
    config.headers.setAuthorization(token ? `Bearer ${token}` : false);
    return config;
  });
  const responseInterceptorId = response.use(
    result => {
      // A sequence of requests, such as the pages of an upload, must not continue as the next user.
      if (!isCurrentSession) {
        throw new Error(`The session ended before the response arrived: url=${result.config.url}`);
      }
      return result;
    },
    error => {
      // A late 401 for an earlier session must not end the current one.
      if (isCurrentSession && isAxiosError(error) && error.response?.status === 401) {
        onUnauthorized();
      }
      throw error;
    },
  );
  return () => {
    isCurrentSession = false;
    request.eject(requestInterceptorId);
    response.eject(responseInterceptorId);
  };
}
