import MessageSquare from 'lucide-react-native/icons/message-square';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { Button, CardList, ListRow, QueryView, ScreenBody, ScreenFooter } from '../../../shared/ui';
import { ClaimEmailCard } from '../components/ClaimEmailCard';
import { DocumentCard } from '../components/DocumentCard';
import { DocumentSheets } from '../components/DocumentSheets';
import { Introduction } from '../components/Introduction';
import { UploadCard } from '../components/UploadCard';
import { useDocumentsScreen } from '../hooks/useDocumentsScreen';

export function DocumentsScreen() {
  const { t } = useTranslation('documents');
  const model = useDocumentsScreen();
  const showAddSheet = () => model.setOpenSheet({ name: 'add' });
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
                onPress={showAddSheet}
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
          <ScreenFooter>
            {model.claim.baseline_document_id ? (
              <Button label={t('next')} onPress={model.showRoofQuestions} />
            ) : (
              <Button label={t('upload.action')} icon={Upload} onPress={showAddSheet} />
            )}
          </ScreenFooter>
          <DocumentSheets model={model} />
        </>
      )}
    </QueryView>
  );
}
