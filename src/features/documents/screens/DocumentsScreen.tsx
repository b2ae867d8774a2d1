import MessageSquare from 'lucide-react-native/icons/message-square';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { CardList, ListRow, QueryView, ScreenBody } from '../../../shared/ui';
import { ClaimEmailCard } from '../components/ClaimEmailCard';
import { DocumentCard } from '../components/DocumentCard';
import { DocumentsFooter } from '../components/DocumentsFooter';
import { DocumentSheets } from '../components/DocumentSheets';
import { Introduction } from '../components/Introduction';
import { UploadCard } from '../components/UploadCard';
import { useDocumentsScreen } from '../hooks/useDocumentsScreen';

export function DocumentsScreen() {
  const { t } = useTranslation('documents');
  const model = useDocumentsScreen();
  const showPhotoSheet = () => model.setOpenSheet({ name: 'photos' });
  return (
    <QueryView query={model.documentsQuery}>
      {({ documents }) => (
        <>
          <ScreenBody onRefresh={model.documentsQuery.refetch}>
            {documents.length + model.uploads.length === 0 && <Introduction />}
            {documents.map(document => (
              <DocumentCard
                key={document.id}
                document={document}
                isInUse={model.isInUse(document)}
                canSelect={model.canSelectEstimate}
                isSelecting={model.selectingId === document.id}
                onPress={() => model.setOpenSheet({ name: 'actions', document })}
                onCheckLines={() => model.showLines(document)}
                onSelect={() => model.selectEstimate(document)}
                onTakePhotos={showPhotoSheet}
                onRemove={() => model.setOpenSheet({ name: 'remove', document })}
              />
            ))}
            {model.uploads.map(upload => (
              <UploadCard
                key={upload.id}
                upload={upload}
                onRetry={() => model.retryUpload(upload)}
                onTakePhotos={showPhotoSheet}
                onRemove={() => model.removeUpload(upload.id)}
              />
            ))}
            <CardList>
              <ListRow
                icon={Upload}
                title={t('upload.action')}
                subtitle={t('upload.hint')}
                onPress={() => model.setOpenSheet({ name: 'add' })}
              />
              <ListRow
                icon={MessageSquare}
                title={t('request.title')}
                subtitle={t('request.hint')}
                onPress={() => model.setOpenSheet({ name: 'request' })}
              />
            </CardList>
            <ClaimEmailCard email={model.claim.inbound_email} onCopy={model.copyClaimEmail} />
          </ScreenBody>
          <DocumentsFooter model={model} />
          <DocumentSheets model={model} />
        </>
      )}
    </QueryView>
  );
}
