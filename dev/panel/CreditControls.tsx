import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { sendRequest } from '../../src/shared/api/httpClient';
import { queryKeys } from '../../src/shared/query';
import { useServices } from '../../src/shared/services';
import { Button, ChipGroup, SectionLabel } from '../../src/shared/ui';
import { FAKE_OUTCOMES, FakeStore, type FakeOutcome } from '../../test/fakes/FakeStore';

export function CreditControls() {
  const { billing } = useServices();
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
      {billing instanceof FakeStore && <OutcomeChips store={billing} />}
    </>
  );
}

function OutcomeChips({ store }: { store: FakeStore }) {
  const queryClient = useQueryClient();
  const [selectedOutcome, setSelectedOutcome] = useState(store.nextOutcome);

  function selectOutcome(outcome: FakeOutcome) {
    store.nextOutcome = outcome;
    setSelectedOutcome(outcome);
    queryClient.resetQueries({ queryKey: queryKeys.creditPacks });
  }

  return (
    <>
      <SectionLabel label="Outcome of the next purchase" />
      <ChipGroup
        options={FAKE_OUTCOMES}
        getLabel={outcome => outcome}
        isSelected={outcome => outcome === selectedOutcome}
        onPress={selectOutcome}
      />
    </>
  );
}
