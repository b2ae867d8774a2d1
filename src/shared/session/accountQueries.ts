import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getAccount, updateAccount, type User, type UserUpdate } from '../api';
import { invalidateCounterPdfs, queryKeys } from '../query/queryKeys';

export function useAccountQuery() {
  return useQuery({ queryKey: queryKeys.account, queryFn: () => getAccount() });
}

/** A write that returns the whole account. */
export function useAccountMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<User>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(user) {
      queryClient.setQueryData(queryKeys.account, user);
      // Each PDF shows the company's details and logo.
      invalidateCounterPdfs(queryClient);
    },
  });
}

export function useUpdateAccountMutation() {
  return useAccountMutation((update: UserUpdate) => updateAccount(update));
}
