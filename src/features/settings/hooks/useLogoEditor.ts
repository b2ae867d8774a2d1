import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteLogo, setLogo, uploadLocalFile, type User } from '../../../shared/api';
import { useFilePicker } from '../../../shared/files';
import { queryKeys } from '../../../shared/query';
import { useServices, type FilePicker, type LocalFile } from '../../../shared/services';

export type LogoEditor = ReturnType<typeof useLogoEditor>;

/** A change of the logo is saved at once, apart from the form. */
export function useLogoEditor() {
  const { fileSystem } = useServices();
  const queryClient = useQueryClient();
  const { openPicker, deniedPermission } = useFilePicker();
  const cacheAccount = (user: User) => queryClient.setQueryData(queryKeys.account, user);
  const upload = useMutation({
    async mutationFn(file: LocalFile) {
      const storedFile = await uploadLocalFile(fileSystem, file);
      return setLogo({ file_id: storedFile.id });
    },
    onSuccess: cacheAccount,
  });
  const removal = useMutation({ mutationFn: () => deleteLogo(), onSuccess: cacheAccount });

  async function pickLogo(pick: (picker: FilePicker) => Promise<LocalFile[]>) {
    const [file] = await openPicker(pick);
    if (file) {
      upload.mutate(file);
    }
  }

  return {
    deniedPermission,
    isSaving: upload.isPending || removal.isPending,
    pickPhoto: () => pickLogo(picker => picker.pickPhotos({ allowsMultiple: false })),
    pickFile: () =>
      pickLogo(picker => picker.pickFiles({ allowsPdf: false, allowsMultiple: false })),
    removeLogo: () => removal.mutate(),
  };
}
