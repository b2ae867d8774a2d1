import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Button,
  ConfirmSheet,
  IconButton,
  QueryView,
  Screen,
  ScreenFooter,
  Text,
} from '../../../shared/ui';
import { EstimateLineList } from '../components/EstimateLineList';
import { EstimateLineSheet } from '../components/EstimateLineSheet';
import { getDocumentTitle } from '../domain/documentTitle';
import { useEstimateReviewScreen } from '../hooks/useEstimateReviewScreen';

export function EstimateReviewScreen() {
  const { t } = useTranslation('documents');
  const model = useEstimateReviewScreen();
  const { document, lineTarget, confirmationSheet } = model;
  return (
    <Screen>
      <BackHeader
        title={t('review.title')}
        subtitle={document && getDocumentTitle(document)}
        trailing={
          document && (
            <IconButton
              icon={FileSearch}
              label={t('actions.view')}
              variant="plain"
              onPress={() => model.showOriginal(document)}
            />
          )
        }
      />
      <QueryView query={model.reviewQuery}>
        {review => <EstimateLineList review={review} onEdit={model.setLineTarget} />}
      </QueryView>
      {model.needsConfirmation && (
        <ScreenFooter>
          <Button label={t('review.confirm')} onPress={confirmationSheet.open} />
          <Text variant="secondary" color="muted-foreground" className="text-center">
            {t('review.confirmHint')}
          </Text>
        </ScreenFooter>
      )}
      {document && lineTarget && (
        <EstimateLineSheet
          document={document}
          target={lineTarget}
          onClose={() => model.setLineTarget(null)}
        />
      )}
      {confirmationSheet.isOpen && (
        <ConfirmSheet
          title={t('review.confirmTitle')}
          message={t('review.confirmMessage')}
          confirmLabel={t('review.confirmAction')}
          isPending={model.isConfirming}
          onConfirm={model.confirmLines}
          onClose={confirmationSheet.close}
        />
      )}
    </Screen>
  );
}
