import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { prefillRoofProfile, type RoofSelection } from '../../../shared/api';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { queryKeys } from '../../../shared/query';
import { getSelection } from '../domain/answers';

const TYPING_DEBOUNCE_MS = 500;

/**
 * The three queries share one request until the selection changes. They are separate so that,
 * without a connection, typing squares keeps the prefill and selecting a roof keeps the choices.
 */
export function usePrefill(claimId: string, selection: RoofSelection) {
  const squares = useDebouncedValue(selection.squares, TYPING_DEBOUNCE_MS);
  const choicesQuery = usePrefillQuery(claimId, getSelection({}));
  const answersQuery = usePrefillQuery(claimId, { ...selection, squares: null });
  const repairQuery = usePrefillQuery(claimId, { ...selection, squares });

  return {
    prefill: answersQuery.data,
    /** Whether `prefill` still describes the previous selection. */
    isPrefillOutdated: answersQuery.isPlaceholderData,
    roofs: choicesQuery.data?.roofs ?? [],
    structures: choicesQuery.data?.structures ?? [],
    isRepair: (repairQuery.data ?? answersQuery.data)?.is_repair ?? false,
  };
}

function usePrefillQuery(claimId: string, selection: RoofSelection) {
  return useQuery({
    queryKey: queryKeys.roofPrefill(claimId, selection),
    queryFn: () => prefillRoofProfile(claimId, selection),
    placeholderData: keepPreviousData,
  });
}
