import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileSystem } from '../services';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;
const RETAINED_DIRECTORY = `${DocumentDirectoryPath}/retained`;

/** `signature` is the start of the file in base64. */
const IMAGE_FORMATS = [
  { signature: '/9j/', type: 'image/jpeg', extension: 'jpg' },
  { signature: 'iVBORw', type: 'image/png', extension: 'png' },
];
/** The server's only other format. A PDF can have bytes before its signature. */
const PDF_FORMAT = { type: 'application/pdf', extension: 'pdf' };

export const fileSystem: FileSystem = {
  async createFormDataPart(file) {
    // React Native's FormData streams a `{ uri, name, type }` object where the web takes a Blob.
    return { ...file, uri: toUri(toPath(file.uri)) } as unknown as Blob;
  },

  async saveDownload(content, name) {
    const base64 = await encodeBase64(content);
    // `content.type` is empty on Android.
    const { type, extension } =
      IMAGE_FORMATS.find(({ signature }) => base64.startsWith(signature)) ?? PDF_FORMAT;
    const fileName = `${name.replace(/\.\w+$/, '')}.${extension}`;
    const path = await createUniquePath(DOWNLOAD_DIRECTORY, fileName);
    await writeFile(path, base64, 'base64');
    return { uri: toUri(path), name: fileName, type };
  },

  async retainFile(file, userId) {
    const path = await createUniquePath(`${RETAINED_DIRECTORY}/${userId}`, file.name);
    await copyFile(toPath(file.uri), path);
    return { ...file, uri: toUri(path) };
  },

  deleteFile: file => deletePath(toPath(file.uri)),

  async deleteUserFiles(userId) {
    await deletePath(DOWNLOAD_DIRECTORY);
    await deletePath(`${RETAINED_DIRECTORY}/${userId}`);
  },
};

/** Each file gets its own directory, so that the share sheet shows `name` unchanged. */
async function createUniquePath(parentDirectory: string, name: string): Promise<string> {
  const directory = `${parentDirectory}/${Math.random().toString(36).slice(2)}`;
  await mkdir(directory);
  return `${directory}/${name.replace(/[^\w .-]/g, '_')}`;
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

function toUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** iOS moves the app's directory at each update, so a stored URI gets the current prefix. */
function toPath(uri: string): string {
  const path = decodeURIComponent(uri.replace(/^file:\/+/, '/'));
  return path.replace(/^.*\/retained\//, `${RETAINED_DIRECTORY}/`);
}

function encodeBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}
