import type { TFunction } from 'i18next';

import type { ClaimSummary } from '../../../shared/api';
import { formatMoney, splitAddress } from '../../../shared/format';
import type { ScheduledNotification } from '../../../shared/services';

/** Returns a local notification for each upcoming reminder of `claim`. */
export function listNotifications(
  claim: ClaimSummary,
  t: TFunction<'reminders'>,
): ScheduledNotification[] {
  const values = {
    street: splitAddress(claim.address).street,
    total: formatMoney(claim.collectible_total),
  };
  const reminders = [
    { kind: 'followup', dueAt: claim.next_reminder_at },
    { kind: 'collection', dueAt: claim.next_collection_reminder_at },
  ] as const;
  return reminders.flatMap(({ kind, dueAt }) => {
    if (dueAt === null || Date.parse(dueAt) <= Date.now()) {
      return [];
    }
    return {
      // The server's push has the same identifier, so that the user sees one notification.
      id: `${kind}-${claim.id}-${Math.floor(Date.parse(dueAt) / 1000)}`,
      title: t(`${kind}.title`, values),
      body: t(`${kind}.body`),
      claimId: claim.id,
      at: new Date(dueAt),
    };
  });
}
