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
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { PermissionDeniedError, type FilePicker, type LocalFile } from '../services';

// `types.images` includes HEIC, which the file browser does not convert and the server refuses.
const IMAGE_TYPES =
  Platform.OS === 'ios' ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png'];

// iOS can return HEIC bytes even in `compatible` mode, and encodes them as JPEG only if `quality`
// is below 1. Photos keep their full size, which OCR needs.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.9,
} as const;

export const filePicker: FilePicker = {
  async pickFiles({ allowsPdf, allowsMultiple }) {
    try {
      const files = await pick({
        type: allowsPdf ? [types.pdf, ...IMAGE_TYPES] : IMAGE_TYPES,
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
    // Android opens the phone's camera app, which needs no permission.
    if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED) {
      throw new PermissionDeniedError('camera');
    }
    return toLocalFiles(await launchCamera(PHOTO_OPTIONS));
  },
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
