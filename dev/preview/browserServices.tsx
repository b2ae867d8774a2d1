import { filePicker, fileSystem } from './browserFiles';
import { notifications } from './browserNotifications';
import { CanvasPdfView } from './CanvasPdfView';
import type { AppServices, KeyValueStorage } from '../../src/shared/services';
import { FakeStore } from '../../test/fakes/FakeStore';

const SESSION_KEY = 'session';

/** Stand-ins for the native modules, built on browser APIs. */
export const browserServices: AppServices = {
  apiUrl: '/api',
  languageCode: navigator.language.slice(0, 2),
  keychain: {
    loadSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
    saveSession: async session => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    clearSession: async () => localStorage.removeItem(SESSION_KEY),
  },
  openStorage,
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), controller);
    addEventListener('offline', () => listener(false), controller);
    return () => controller.abort();
  },
  openPermissionSettings: async () => {},
  filePicker,
  fileSystem,
  sharing: {
    copyText: text => navigator.clipboard.writeText(text),
    shareText: async text => showDialog('Share sheet', text),
    shareFile: async ({ uri, name }) =>
      Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
    composeSms: async (phoneNumber, text) => showDialog(`SMS to ${phoneNumber}`, text),
  },
  billing: new FakeStore(),
  notifications,
  PdfView: CanvasPdfView,
  SatelliteView: ({ url, onLoad, onError }) => (
    <img src={url} alt="" onLoad={onLoad} onError={onError} />
  ),
};

function openStorage(name: string): KeyValueStorage {
  const prefix = `${name}/`;
  const listStoredKeys = () => Object.keys(localStorage).filter(key => key.startsWith(prefix));
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () => listStoredKeys().map(key => key.slice(prefix.length)),
    clear: async () => listStoredKeys().forEach(key => localStorage.removeItem(key)),
  };
}

function showDialog(title: string, text: string) {
  // eslint-disable-next-line no-alert -- The text of a prompt can be copied.
  prompt(title, text);
}
