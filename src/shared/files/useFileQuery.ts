import { useQuery } from '@tanstack/react-query';

import { downloadFile, runTransfer } from '../api';
import { queryKeys } from '../query';
import { useServices } from '../services';

/** Downloads a stored file, whose content never changes. The share sheet shows `fileName`. */
export function useFileQuery(fileId: string, fileName = fileId) {
  const { fileSystem } = useServices();
  return useQuery({
    queryKey: queryKeys.file(fileId),
    async queryFn() {
      const content = await runTransfer(options => downloadFile(fileId, options));
      return fileSystem.saveDownload(content, fileName);
    },
    staleTime: 'static',
  });
}
