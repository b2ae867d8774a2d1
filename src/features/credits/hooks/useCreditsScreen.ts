import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { usePacksQuery } from './usePacksQuery';
import { usePurchase } from './usePurchase';
import { listCreditHistory } from '../../../shared/api';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { queryKeys } from '../../../shared/query';
import { useAccountQuery } from '../../../shared/session';
import { showToast } from '../../../shared/ui';

export type CreditsModel = ReturnType<typeof useCreditsScreen>;

export function useCreditsScreen(onPurchased?: () => void) {
  const { t } = useTranslation('credits');
  const isOnline = useIsOnline();
  const accountQuery = useAccountQuery();
  const packsQuery = usePacksQuery();
  const historyQuery = useQuery({
    queryKey: queryKeys.creditHistory,
    queryFn: () => listCreditHistory(),
  });
  const refreshProps = usePullToRefresh(() =>
    Promise.all([accountQuery.refetch(), packsQuery.refetch(), historyQuery.refetch()]),
  );
  const purchase = usePurchase();

  const reportSuccess = useEffectEvent((creditCount: number) => {
    showToast('success', t('purchase.succeeded', { count: creditCount }));
    onPurchased?.();
  });
  useEffect(() => {
    if (purchase.state?.status === 'succeeded') {
      reportSuccess(purchase.state.creditCount);
    }
  }, [purchase.state]);

  return { isOnline, accountQuery, packsQuery, historyQuery, refreshProps, purchase };
}
