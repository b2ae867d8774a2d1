import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Reply from 'lucide-react-native/icons/reply';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { getItemName } from './CollectionCard';
import type { TimelineEvent } from '../../../shared/api';
import { formatDate, formatMoney, joinDetails } from '../../../shared/format';
import type { Tone } from '../../../shared/theme/tones';
import { ListRow, Text } from '../../../shared/ui';

const MAX_EXCERPT_LENGTH = 60;

const APPEARANCES: Record<TimelineEvent['type'], { icon: LucideIcon; tone: Tone }> = {
  sent: { icon: Send, tone: 'info' },
  insurer_reply: { icon: Mail, tone: 'success' },
  automatic_reply: { icon: Mail, tone: 'neutral' },
  bounce: { icon: MailX, tone: 'destructive' },
  status_change: { icon: RefreshCw, tone: 'neutral' },
  reminder: { icon: Bell, tone: 'warning' },
  followup: { icon: Reply, tone: 'info' },
  followup_failure: { icon: MailX, tone: 'destructive' },
  job_complete: { icon: Flag, tone: 'success' },
  collected: { icon: Banknote, tone: 'success' },
};

interface EventRowProps {
  event: TimelineEvent;
  /** Offered for an event that has a mail or a PDF. */
  onPress(title: string): void;
}

export function EventRow({ event, onPress }: EventRowProps) {
  const { t } = useTranslation('timeline');
  const title = getTitle(event, t);
  const hasContent = event.type === 'sent' || 'sender' in event;
  return (
    <ListRow
      {...APPEARANCES[event.type]}
      title={title}
      subtitle={getSubtitle(event, t)}
      trailing={
        <Text variant="secondary" color="muted-foreground">
          {formatDate(event.at)}
        </Text>
      }
      onPress={hasContent ? () => onPress(title) : undefined}
    />
  );
}

function getTitle(event: TimelineEvent, t: TFunction<'timeline'>): string {
  if (event.type === 'sent' && event.revision_number > 1) {
    return t('events.sentAgain', { number: event.revision_number });
  }
  return event.type === 'reminder' && event.collection
    ? t('events.collectionReminder')
    : t(`events.${event.type}`);
}

function getSubtitle(event: TimelineEvent, t: TFunction<'timeline'>): string | undefined {
  switch (event.type) {
    case 'sent':
      return joinDetails(formatMoney(event.total), event.recipient ?? t('events.outsideApp'));
    case 'insurer_reply':
    case 'automatic_reply':
    case 'bounce':
      return createExcerpt(event.text || event.subject);
    case 'status_change':
      return t(`status.${event.status}`, { ns: 'claims' });
    case 'reminder':
      return event.collection?.items
        .map(item => `${getItemName(item, t)} ${formatMoney(item.amount)}`)
        .join('\n');
    case 'followup':
    case 'followup_failure':
      return event.recipient ?? t('events.outsideApp');
    case 'collected':
      return formatMoney(event.total);
    case 'job_complete':
      return undefined;
  }
}

function createExcerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('').trim() + ellipsis;
}
