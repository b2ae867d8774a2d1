import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useClaimsQuery } from '../../src/features/claims';
import { sendRequest } from '../../src/shared/api/httpClient';
import { splitAddress } from '../../src/shared/format';
import { Button, SectionLabel, showToast } from '../../src/shared/ui';

/** Time for the server's job to store a delivered reply. */
const JOB_DELAY_MS = 1000;

export function TrackingControls() {
  const queryClient = useQueryClient();
  // The claim that was sent last has the latest reminder.
  const [latestSentClaim] = (useClaimsQuery().data?.claims ?? [])
    .filter(claim => claim.next_reminder_at !== null)
    .sort(
      (first, second) => Date.parse(second.next_reminder_at!) - Date.parse(first.next_reminder_at!),
    );
  const command = useMutation({
    async mutationFn(request: { url: string; data: object }) {
      await sendRequest({ method: 'POST', ...request });
      await new Promise<void>(resolve => setTimeout(resolve, JOB_DELAY_MS));
      await queryClient.invalidateQueries();
      showToast('success', 'Done');
    },
  });

  return (
    <>
      <SectionLabel label="Replies and reminders" />
      {latestSentClaim && (
        <Button
          label={`Mail a revised estimate to ${splitAddress(latestSentClaim.address).street}`}
          variant="secondary"
          isDisabled={command.isPending}
          onPress={() =>
            command.mutate({
              url: `/dev/claims/${latestSentClaim.id}/reply`,
              data: { has_revised_estimate: true },
            })
          }
        />
      )}
      <Button
        label="Advance the server’s clock 7 days"
        variant="secondary"
        isDisabled={command.isPending}
        onPress={() => command.mutate({ url: '/dev/clock', data: { days: 7 } })}
      />
    </>
  );
}
