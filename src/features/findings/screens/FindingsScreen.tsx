import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, EmptyState, QueryView } from '../../../shared/ui';
import { FindingsFooter } from '../components/FindingsFooter';
import { FindingsSummary } from '../components/FindingsSummary';
import { MissingInput } from '../components/MissingInput';
import { useFindingsScreen } from '../hooks/useFindingsScreen';

export function FindingsScreen() {
  const { t } = useTranslation(['findings', 'common']);
  const model = useFindingsScreen();
  if (model.isFirstAnalysisQueued) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common:needsConnection')}
        message={t('answersQueued')}
      >
        <Button
          label={t('common:retry')}
          className="min-w-36"
          isPending={model.isSyncing}
          onPress={model.syncAnswers}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <QueryView query={model.findingsQuery}>
        {findings =>
          findings.blocker && findings.blocker !== 'lines_unconfirmed' ? (
            <MissingInput blocker={findings.blocker} onShowTab={model.showTab} />
          ) : (
            <>
              <FindingsSummary findings={findings} model={model} />
              <FindingsFooter findings={findings} model={model} />
            </>
          )
        }
      </QueryView>
      {model.noFindingsWarning.isOpen && (
        <ConfirmSheet
          title={t('openAnyway.title')}
          message={t('openAnyway.message')}
          confirmLabel={t('openAnyway.action')}
          onConfirm={model.confirmOpen}
          onClose={model.noFindingsWarning.close}
        />
      )}
    </>
  );
}
