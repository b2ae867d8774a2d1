import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryView, Screen, TitleHeader } from '../../../shared/ui';
import { ClaimCardList } from '../components/ClaimCardList';
import { CreditBadge } from '../components/CreditBadge';
import { useClaimsScreen } from '../hooks/useClaimsScreen';

export function ClaimsScreen() {
  const { t } = useTranslation('claims');
  const model = useClaimsScreen();
  return (
    <Screen>
      <TitleHeader
        title={t('title')}
        trailing={
          model.creditBalance !== undefined && (
            <CreditBadge creditCount={model.creditBalance} onPress={model.showCredits} />
          )
        }
      />
      <QueryView query={model.claimsQuery}>
        {list =>
          list.claims.length === 0 ? (
            <EmptyState icon={House} title={t('empty.title')} message={t('empty.message')}>
              <Button label={t('newClaim')} icon={Plus} onPress={model.startNewClaim} />
            </EmptyState>
          ) : (
            <ClaimCardList list={list} model={model} />
          )
        }
      </QueryView>
    </Screen>
  );
}
