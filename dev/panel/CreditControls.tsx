import { useMutation, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from '../../src/shared/api/httpClient';
import { queryKeys } from '../../src/shared/query';
import { Button, SectionLabel } from '../../src/shared/ui';

export function CreditControls() {
  const queryClient = useQueryClient();
  const grant = useMutation({
    mutationFn: () =>
      sendRequest({ method: 'POST', url: '/dev/credits', data: { credit_count: 5 } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.account }),
  });
  return (
    <>
      <SectionLabel label="Credits" />
      <Button
        label="Grant 5 credits"
        variant="secondary"
        isPending={grant.isPending}
        onPress={() => grant.mutate()}
      />
    </>
  );
}
