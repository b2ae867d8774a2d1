import { useState } from 'react';

import { getErrorMessage } from '../api';
import { PermissionDeniedError, useServices, type FilePicker, type LocalFile } from '../services';
import { showToast } from '../ui';

/** Opens a picker. A failure yields no files; show `PermissionNotice` for a `deniedPermission`. */
export function useFilePicker() {
  const { filePicker } = useServices();
  const [deniedPermission, setDeniedPermission] = useState<PermissionDeniedError['permission']>();

  async function openPicker(
    pick: (picker: FilePicker) => Promise<LocalFile[]>,
  ): Promise<LocalFile[]> {
    setDeniedPermission(undefined);
    try {
      return await pick(filePicker);
    } catch (error) {
      if (error instanceof PermissionDeniedError) {
        setDeniedPermission(error.permission);
      } else {
        showToast('error', getErrorMessage(error));
      }
      return [];
    }
  }

  return { openPicker, deniedPermission };
}
