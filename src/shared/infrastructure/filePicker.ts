import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { PermissionDeniedError, type FilePicker, type LocalFile } from '../services';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

// `compatible` converts HEIC to JPEG. Photos keep their full size, which OCR needs.
const PHOTO_OPTIONS = { mediaType: 'photo', assetRepresentationMode: 'compatible' } as const;

export const filePicker: FilePicker = {
  async pickFiles({ allowsPdf, allowsMultiple }) {
    try {
      const files = await pick({
        type: allowsPdf ? [types.pdf, types.images] : [types.images],
        allowMultiSelection: allowsMultiple,
      });
      return await Promise.all(files.map(copyToCache));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },

  async pickPhotos({ allowsMultiple }) {
    const response = await launchImageLibrary({
      ...PHOTO_OPTIONS,
      selectionLimit: allowsMultiple ? 0 : 1,
    });
    if (response.errorCode === 'permission') {
      throw new PermissionDeniedError('photos');
    }
    return toLocalFiles(response);
  },

  async takePhoto() {
    if ((await request(CAMERA_PERMISSION)) !== RESULTS.GRANTED) {
      throw new PermissionDeniedError('camera');
    }
    return toLocalFiles(await launchCamera(PHOTO_OPTIONS));
  },

  openPermissionSettings: () => openSettings(),
};

/** A file from a cloud provider has a temporary URI that an upload cannot read. */
async function copyToCache(file: DocumentPickerResponse): Promise<LocalFile> {
  const name = file.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked file: ${copy.copyError}`);
  }
  // Android refuses to upload a part without a type.
  return { uri: copy.localUri, name, type: file.type ?? 'application/octet-stream' };
}

function toLocalFiles({ errorCode, errorMessage, assets = [] }: ImagePickerResponse): LocalFile[] {
  if (errorCode) {
    throw new Error(`Image picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`);
  }
  return assets.flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg' }) =>
    uri ? [{ uri, name: fileName, type }] : [],
  );
}
