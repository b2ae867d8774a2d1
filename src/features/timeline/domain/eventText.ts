import type { TFunction } from 'i18next';

import { getCollectionItemName } from './collectionItemName';
import type { TimelineEvent } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';

const MAX_EXCERPT_LENGTH = 60;

export interface EventDetail {
  text: string;
  amount?: string;
  maxLineCount?: number;
}

export function getEventTitle(event: TimelineEvent, t: TFunction<'timeline'>): string {
  if (event.type === 'sent' && event.revision_number > 1) {
    return t('events.sentAgain', { number: event.revision_number });
  }
  return event.type === 'reminder' && event.collection
    ? t('events.collectionReminder')
    : t(`events.${event.type}`);
}

export function listEventDetails(event: TimelineEvent, t: TFunction<'timeline'>): EventDetail[] {
  // An email address has no space to wrap at.
  const describeRecipient = (recipient?: string | null) => ({
    text: recipient ?? t('events.outsideApp'),
    maxLineCount: 1,
  });
  switch (event.type) {
    case 'sent':
      return [{ text: formatMoney(event.total) }, describeRecipient(event.recipient)];
    case 'insurer_reply':
    case 'automatic_reply':
    case 'bounce':
      return [{ text: createExcerpt(event.text || event.subject) }];
    case 'status_change':
      return [{ text: t(`status.${event.status}`, { ns: 'claims' }) }];
    case 'reminder':
      if (!event.collection) {
        return [{ text: t('events.noAnswer') }];
      }
      return event.collection.items.map(item => ({
        text: getCollectionItemName(item, t),
        amount: formatMoney(item.amount),
      }));
    case 'followup':
    case 'followup_failure':
      return [describeRecipient(event.recipient)];
    case 'collected':
      return [{ text: formatMoney(event.total) }];
    case 'job_complete':
      return [];
  }
}

function createExcerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('').trim() + ellipsis;
}
