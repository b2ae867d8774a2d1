import ListChecks from 'lucide-react-native/icons/list-checks';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';

import type { Findings } from '../../../shared/api';
import { Button, ScreenFooter, Text } from '../../../shared/ui';
import type { FindingsModel } from '../hooks/useFindingsScreen';

export function FindingsFooter({ findings, model }: { findings: Findings; model: FindingsModel }) {
  const { t } = useTranslation('findings');
  if (findings.blocker === 'lines_unconfirmed') {
    return (
      <ScreenFooter>
        <Button label={t('unconfirmed.action')} icon={ListChecks} onPress={model.reviewEstimate} />
      </ScreenFooter>
    );
  }
  if (model.isOpened) {
    return (
      <ScreenFooter>
        <Button label={t('showCounter')} onPress={() => model.showTab('Counter')} />
      </ScreenFooter>
    );
  }
  const { creditBalance, isPending } = model.opening;
  return (
    <ScreenFooter>
      <Button
        label={t('open')}
        icon={LockOpen}
        variant={findings.finding_count > 0 ? 'primary' : 'secondary'}
        isPending={isPending}
        onPress={model.requestOpen}
      />
      {creditBalance !== undefined && (
        <Text variant="secondary" color="muted-foreground" className="text-center">
          {t('balance', { count: creditBalance })}
        </Text>
      )}
    </ScreenFooter>
  );
}
