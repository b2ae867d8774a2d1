import { useState } from 'react';

import { useClaimsQuery } from './useClaimsQuery';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useAppNavigation } from '../../../shared/navigation';
import { useAccountQuery } from '../../../shared/session';
import {
  listFilterOptions,
  matchesFilter,
  matchesSearch,
  type ClaimFilter,
} from '../domain/claimFilters';

export type ClaimsModel = ReturnType<typeof useClaimsScreen>;

export function useClaimsScreen() {
  const navigation = useAppNavigation();
  const accountQuery = useAccountQuery();
  const claimsQuery = useClaimsQuery();
  const refreshProps = usePullToRefresh(() =>
    Promise.all([claimsQuery.refetch(), accountQuery.refetch()]),
  );
  const [filter, setFilter] = useState<ClaimFilter>('all');
  // Null while the search field is hidden.
  const [searchText, setSearchText] = useState<string | null>(null);
  const claims = claimsQuery.data?.claims ?? [];

  return {
    claimsQuery,
    refreshProps,
    creditBalance: accountQuery.data?.credit_balance,
    isSearching: searchText !== null,
    visibleClaims: claims.filter(claim =>
      searchText === null ? matchesFilter(claim, filter) : matchesSearch(claim, searchText),
    ),
    filterBarProps: {
      options: listFilterOptions(claims, filter),
      selectedFilter: filter,
      searchText,
      onSelectFilter: setFilter,
      onChangeSearchText: setSearchText,
    },
    showClaim: (claimId: string) => navigation.navigate('ClaimDetail', { claimId }),
    showCredits: () => navigation.navigate('Home', { screen: 'Credits' }),
    startNewClaim: () => navigation.navigate('NewClaim'),
  };
}
