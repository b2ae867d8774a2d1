import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getClaimQueryOptions } from './claimQueryOptions';
import { deleteClaim } from '../../../shared/api';
import { useAppNavigation, useRouteParams } from '../../../shared/navigation';
import { queryKeys } from '../../../shared/query';

export function useClaimDetailScreen() {
  const { claimId } = useRouteParams<'ClaimDetail'>();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const claimQuery = useQuery(getClaimQueryOptions(claimId));
  const deletion = useMutation({
    mutationFn: () => deleteClaim(claimId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.claims }),
  });
  const isDeleted = deletion.isSuccess;

  // An effect runs after the render that unmounts the tabs, whose `DiscardGuard` would block it.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return {
    claimQuery,
    claim: isDeleted ? undefined : claimQuery.data,
    openSheet,
    setOpenSheet,
    closeSheet: () => setOpenSheet(null),
    isDeleting: deletion.isPending,
    deleteClaim: () => deletion.mutate(),
  };
}
