import type { Document } from '../../../shared/api';
import { useAppNavigation } from '../../../shared/navigation';
import { getDocumentTitle } from '../domain/documentTitle';

/** Returns a function that opens a document's files in the viewer. */
export function useShowOriginal(): (document: Document) => void {
  const navigation = useAppNavigation();
  return document =>
    navigation.navigate('FileViewer', {
      title: getDocumentTitle(document),
      fileIds: document.file_ids,
    });
}
