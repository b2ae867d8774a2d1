import { useEffect } from 'react';

import { FakeStore } from './FakeStore';
import type {
  AppServices,
  Keychain,
  KeyValueStorage,
  SatelliteViewProps,
  StoredSession,
} from '../../src/shared/services';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Services for a signed-in user. Tests set a mock's result, or read its calls. */
export function createFakeServices() {
  const storages: Record<string, KeyValueStorage> = {};
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const tapListeners = new Set<(claimId: string) => void>();
  const services = {
    apiUrl: 'https://api.eavemark.example',
    languageCode: 'en',
    keychain: createMemoryKeychain({ userId: 'user-1', token: 'token-1' }),
    openStorage: name => (storages[name] ??= createMemoryStorage()),
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(true);
      return () => connectivityListeners.delete(listener);
    },
    openPermissionSettings: jest.fn(),
    filePicker: {
      pickFiles: jest.fn().mockResolvedValue([]),
      pickPhotos: jest.fn().mockResolvedValue([]),
      takePhoto: jest.fn().mockResolvedValue([]),
    },
    fileSystem: {
      createFormDataPart: async () => new Blob(),
      saveDownload: async (_, name) => ({ uri: `file:///${name}`, name, type: 'application/pdf' }),
      retainFile: async file => file,
      deleteFile: jest.fn(),
      deleteUserFiles: jest.fn(),
    },
    sharing: {
      copyText: jest.fn(),
      shareText: jest.fn(),
      shareFile: jest.fn(),
      composeSms: jest.fn(),
    },
    billing: new FakeStore(),
    notifications: {
      requestPermission: jest.fn().mockResolvedValue(true),
      hasPermission: jest.fn().mockResolvedValue(true),
      getPushDevice: jest.fn().mockResolvedValue(null),
      replaceScheduled: jest.fn().mockResolvedValue(undefined),
      subscribeToTaps: jest.fn((listener: (claimId: string) => void): (() => void) => {
        tapListeners.add(listener);
        return () => tapListeners.delete(listener);
      }),
    },
    PdfView: () => null,
    SatelliteView: LoadedSatelliteView,
  } satisfies AppServices;

  return {
    ...services,
    setOnline: (isOnline: boolean) => connectivityListeners.forEach(listener => listener(isOnline)),
    tapNotification: (claimId: string) => tapListeners.forEach(listener => listener(claimId)),
  };
}

function createMemoryKeychain(session: StoredSession | null): Keychain {
  return {
    loadSession: async () => session,
    async saveSession(newSession) {
      session = newSession;
    },
    async clearSession() {
      session = null;
    },
  };
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}

function LoadedSatelliteView({ onLoad }: SatelliteViewProps) {
  useEffect(onLoad, [onLoad]);
  return null;
}
