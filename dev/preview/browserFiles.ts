import {
  PermissionDeniedError,
  type FilePicker,
  type FileSystem,
  type LocalFile,
} from '../../src/shared/services';

/** An object URL ends with its page, so retained files are also kept in this browser cache. */
const CACHE_NAME = 'retained-files';

export const filePicker: FilePicker = {
  pickFiles: ({ allowsMultiple }) => openFileDialog('', allowsMultiple),
  async pickPhotos({ allowsMultiple }) {
    checkPermission('photos');
    return openFileDialog('image/*', allowsMultiple);
  },
  async takePhoto() {
    checkPermission('camera');
    return openFileDialog('image/*', false);
  },
};

export const fileSystem: FileSystem = {
  async createFormDataPart(file) {
    const response = (await caches.match(getCacheKey(file))) ?? (await fetch(file.uri));
    return new File([await response.blob()], file.name, { type: file.type });
  },
  saveDownload: async (content, name) => toLocalFile(new File([content], name, content)),
  async retainFile(file) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(file), new Response(await fileSystem.createFormDataPart(file)));
    return file;
  },
  async deleteFile(file) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(file));
  },
  async deleteUserFiles() {
    await caches.delete(CACHE_NAME);
  },
};

/** A browser's file dialog needs no permission, so `?permissions=denied` imitates a denial. */
function checkPermission(permission: PermissionDeniedError['permission']) {
  if (new URLSearchParams(location.search).get('permissions') === 'denied') {
    throw new PermissionDeniedError(permission);
  }
}

function openFileDialog(accept: string, multiple: boolean): Promise<LocalFile[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve([...(input.files ?? [])].map(toLocalFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, type: file.type };
}

function getCacheKey(file: LocalFile): string {
  return `/${encodeURIComponent(file.uri)}`;
}
