import FileSearch from 'lucide-react-native/icons/file-search';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { AddDocumentSheet } from './AddDocumentSheet';
import { ClientRequestSheet } from './ClientRequestSheet';
import type { Document } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { CardList, ConfirmSheet, ListRow, Sheet } from '../../../shared/ui';
import { getDocumentTitle } from '../domain/documentTitle';
import type { DocumentsModel } from '../hooks/useDocumentsScreen';

interface DocumentSheetProps {
  document: Document;
  model: DocumentsModel;
}

/** The Documents tab's open sheet, if any. */
export function DocumentSheets({ model }: { model: DocumentsModel }) {
  const { openSheet, closeSheet } = model;
  switch (openSheet?.name) {
    case 'add':
    case 'photos':
      return (
        <AddDocumentSheet
          isPhotosOnly={openSheet.name === 'photos'}
          onUpload={model.startUpload}
          onClose={closeSheet}
        />
      );
    case 'request':
      return <ClientRequestSheet claim={model.claim} onClose={closeSheet} />;
    case 'actions':
      return <ActionSheet document={openSheet.document} model={model} />;
    case 'remove':
      return <RemovalSheet document={openSheet.document} model={model} onClose={closeSheet} />;
    default:
      return null;
  }
}

function ActionSheet({ document, model }: DocumentSheetProps) {
  const { t } = useTranslation('documents', { keyPrefix: 'actions' });
  const removal = useDisclosure();
  return (
    <Sheet title={getDocumentTitle(document)} onClose={model.closeSheet}>
      <CardList>
        {document.reconciliation && (
          <ListRow
            icon={ListChecks}
            title={t('review')}
            onPress={() => model.showLines(document)}
          />
        )}
        <ListRow icon={FileSearch} title={t('view')} onPress={() => model.showOriginal(document)} />
        {!document.is_frozen && (
          <ListRow icon={Trash} tone="destructive" title={t('remove')} onPress={removal.open} />
        )}
      </CardList>
      {removal.isOpen && <RemovalSheet document={document} model={model} onClose={removal.close} />}
    </Sheet>
  );
}

function RemovalSheet({ document, model, onClose }: DocumentSheetProps & { onClose(): void }) {
  const { t } = useTranslation(['documents', 'common']);
  const title = getDocumentTitle(document);
  return (
    <ConfirmSheet
      title={t('remove.title')}
      message={t(model.isInUse(document) ? 'remove.inUseMessage' : 'remove.message', { title })}
      confirmLabel={t('common:confirmRemove')}
      isDestructive
      isPending={model.isRemoving}
      onConfirm={() => model.removeDocument(document)}
      onClose={onClose}
    />
  );
}
