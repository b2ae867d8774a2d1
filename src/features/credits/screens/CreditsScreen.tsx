import { useTranslation } from 'react-i18next';

import { Screen, TitleHeader } from '../../../shared/ui';
import { CreditsView } from '../components/CreditsView';
import { useCreditsScreen } from '../hooks/useCreditsScreen';

export function CreditsScreen() {
  const { t } = useTranslation();
  const model = useCreditsScreen();
  return (
    <Screen>
      <TitleHeader title={t('tabs.credits')} />
      <CreditsView {...model} />
    </Screen>
  );
}
