import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createDocument, uploadLocalFile } from '../../../shared/api';
import { invalidateClaim, queryKeys } from '../../../shared/query';
import { useServices, type LocalFile } from '../../../shared/services';
import { showToast } from '../../../shared/ui';

export interface DocumentUpload {
  id: number;
  /** One PDF, or photos in page order. */
  files: LocalFile[];
  /** The ids of the files that the server already has, which a retry skips. */
  fileIds: string[];
  /** From 0 to 1. */
  fraction: number;
  error?: unknown;
}

let nextUploadId = 1;

/** Uploads are kept in the query cache, so that leaving the claim loses none. */
export function useDocumentUploads(claimId: string) {
  const { t } = useTranslation('documents');
  const { fileSystem } = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.documentUploads(claimId);
  const { data: uploads = [] } = useQuery<DocumentUpload[]>({ queryKey, queryFn: skipToken });

  function setUploads(update: (current: DocumentUpload[]) => DocumentUpload[]) {
    queryClient.setQueryData<DocumentUpload[]>(queryKey, current => update(current ?? []));
  }

  function updateUpload(id: number, changes: Partial<DocumentUpload>) {
    setUploads(current =>
      current.map(upload => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: number) {
    setUploads(current => current.filter(upload => upload.id !== id));
  }

  async function sendUpload({ id, files, fileIds }: DocumentUpload) {
    updateUpload(id, { error: undefined });
    try {
      for (const file of files.slice(fileIds.length)) {
        const storedCount = fileIds.length;
        const storedFile = await uploadLocalFile(fileSystem, file, fraction =>
          updateUpload(id, { fraction: (storedCount + fraction) / files.length }),
        );
        fileIds = [...fileIds, storedFile.id];
      }
      const document = await createDocument(claimId, { file_ids: fileIds });
      // Only a document that the claim already had is read at once.
      if (document.parse_status === 'parsed') {
        showToast('success', t('upload.duplicate'));
      }
      await invalidateClaim(queryClient, claimId);
      removeUpload(id);
    } catch (error) {
      updateUpload(id, { fileIds, error });
    }
  }

  function startUpload(files: LocalFile[]) {
    const upload = { id: nextUploadId++, files, fileIds: [], fraction: 0 };
    setUploads(current => [...current, upload]);
    sendUpload(upload);
  }

  return { uploads, startUpload, retryUpload: sendUpload, removeUpload };
}
