import { useQuery } from '@tanstack/react-query';

import { downloadFile, runTransfer } from '../api';
import { queryKeys } from '../query';
import { useServices } from '../services';

/** Downloads a stored file to the phone. A file's content never changes. */
export function useFileQuery(fileId: string) {
  const { fileSystem } = useServices();
  return useQuery({
    queryKey: queryKeys.file(fileId),
    async queryFn() {
      const content = await runTransfer(options => downloadFile(fileId, options));
      return fileSystem.saveDownload(content, fileId);
    },
    staleTime: 'static',
  });
}
