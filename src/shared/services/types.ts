import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { Notifications } from './notifications';

/** The native modules and native views. An entry point passes an implementation to `App`. */
export interface AppServices {
  apiUrl: string;
  /** The phone's language, as an ISO 639 code. */
  languageCode: string;
  keychain: Keychain;
  /** Returns the storage with this name. Storages share no keys. */
  openStorage(name: string): KeyValueStorage;
  /** Returns a function that unsubscribes. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  openPermissionSettings(): Promise<void>;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  sharing: Sharing;
  billing: Billing;
  notifications: Notifications;
  PdfView: ComponentType<PdfViewProps>;
  SatelliteView: ComponentType<SatelliteViewProps>;
}

export interface StoredSession {
  userId: string;
  token: string;
}

export interface Keychain {
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  clearSession(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

export class PermissionDeniedError extends Error {
  constructor(readonly permission: 'camera' | 'photos') {
    super(`Permission denied: permission=${permission}`);
  }
}

/** Each method returns no files when the user cancels. */
export interface FilePicker {
  /** The system's file browser, which needs no permission. */
  pickFiles(options: { allowsPdf: boolean; allowsMultiple: boolean }): Promise<LocalFile[]>;
  /** @throws {PermissionDeniedError} */
  pickPhotos(options: { allowsMultiple: boolean }): Promise<LocalFile[]>;
  /** @throws {PermissionDeniedError} */
  takePhoto(): Promise<LocalFile[]>;
}

export interface FileSystem {
  createFormDataPart(file: LocalFile): Promise<Blob>;
  /** Writes a PDF or an image to the cache, where a viewer or the share sheet can read it. */
  saveDownload(content: Blob, name: string): Promise<LocalFile>;
  /** Copies a picked file to a directory that the system never purges. */
  retainFile(file: LocalFile, userId: string): Promise<LocalFile>;
  deleteFile(file: LocalFile): Promise<void>;
  /** Deletes all downloads, and the files retained for `userId`. */
  deleteUserFiles(userId: string): Promise<void>;
}

export interface Sharing {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  /** Opens the SMS composer, or rejects if the phone has none. It cannot tell if the user sent it. */
  composeSms(phoneNumber: string, text: string): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  /** Shows the first page only, without scrolling or zoom. */
  isThumbnail?: boolean;
  onPageCount?(pageCount: number): void;
  onError?(): void;
}

export interface SatelliteViewProps {
  url: string;
  onLoad(): void;
  onError(): void;
}
