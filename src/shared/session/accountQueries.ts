import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getAccount, updateAccount, type UserUpdate } from '../api';
import { queryKeys } from '../query/queryKeys';

export function useAccountQuery() {
  return useQuery({ queryKey: queryKeys.account, queryFn: () => getAccount() });
}

export function useUpdateAccountMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update: UserUpdate) => updateAccount(update),
    onSuccess: user => queryClient.setQueryData(queryKeys.account, user),
  });
}
