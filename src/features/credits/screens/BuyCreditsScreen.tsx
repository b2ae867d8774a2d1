import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../shared/navigation';
import { BackHeader, Screen } from '../../../shared/ui';
import { CreditsView } from '../components/CreditsView';
import { useCreditsScreen } from '../hooks/useCreditsScreen';

/** The Credits screen over a claim, to which a purchase returns. */
export function BuyCreditsScreen() {
  const { t } = useTranslation(['credits', 'common']);
  const model = useCreditsScreen(useAppNavigation().goBack);
  return (
    <Screen>
      <BackHeader title={t('common:tabs.credits')} subtitle={t('buyToOpen')} />
      <CreditsView {...model} />
    </Screen>
  );
}
