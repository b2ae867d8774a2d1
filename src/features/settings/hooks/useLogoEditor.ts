import { deleteLogo, setLogo, uploadLocalFile } from '../../../shared/api';
import { useFilePicker } from '../../../shared/files';
import { useServices, type FilePicker, type LocalFile } from '../../../shared/services';
import { useAccountMutation } from '../../../shared/session';

export type LogoEditor = ReturnType<typeof useLogoEditor>;

/** A change of the logo is saved at once, apart from the form. */
export function useLogoEditor() {
  const { fileSystem } = useServices();
  const { openPicker, deniedPermission } = useFilePicker();
  const upload = useAccountMutation(async (file: LocalFile) => {
    const storedFile = await uploadLocalFile(fileSystem, file);
    return setLogo({ file_id: storedFile.id });
  });
  const removal = useAccountMutation(() => deleteLogo());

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
