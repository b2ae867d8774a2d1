import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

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
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: queryKeys.claims });
      setOpenSheet(null);
      navigation.goBack();
    },
  });

  return {
    claimQuery,
    openSheet,
    setOpenSheet,
    closeSheet: () => setOpenSheet(null),
    isDeleting: deletion.isPending,
    deleteClaim: () => deletion.mutate(),
  };
}
