import { useState } from 'react';

import { useFilePicker } from '../../../shared/files';
import type { FilePicker, LocalFile } from '../../../shared/services';
import { isImageType } from '../domain/isImageType';

/** Uploads each picked PDF at once, and collects photos as the pages of one document. */
export function useAddDocumentSheet(onUpload: (files: LocalFile[]) => void, onClose: () => void) {
  const { openPicker, deniedPermission } = useFilePicker();
  const [pages, setPages] = useState<LocalFile[]>([]);

  async function addFiles(pick: (picker: FilePicker) => Promise<LocalFile[]>) {
    const files = await openPicker(pick);
    const photos = files.filter(file => isImageType(file.type));
    files.filter(file => !photos.includes(file)).forEach(file => onUpload([file]));
    setPages(current => [...current, ...photos]);
    if (files.length > 0 && photos.length === 0 && pages.length === 0) {
      onClose();
    }
  }

  return {
    pages,
    deniedPermission,
    pickFiles: () =>
      addFiles(picker => picker.pickFiles({ allowsPdf: true, allowsMultiple: true })),
    pickPhotos: () => addFiles(picker => picker.pickPhotos({ allowsMultiple: true })),
    takePhoto: () => addFiles(picker => picker.takePhoto()),
    removePage: (index: number) => setPages([...pages.slice(0, index), ...pages.slice(index + 1)]),
    movePageUp: (index: number) =>
      setPages([
        ...pages.slice(0, index - 1),
        pages[index],
        pages[index - 1],
        ...pages.slice(index + 1),
      ]),
    uploadPages() {
      onUpload(pages);
      onClose();
    },
  };
}
