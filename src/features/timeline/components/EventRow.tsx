import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Reply from 'lucide-react-native/icons/reply';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getItemName } from './CollectionCard';
import type { TimelineEvent } from '../../../shared/api';
import { formatDate, formatMoney } from '../../../shared/format';
import type { Tone } from '../../../shared/theme/tones';
import { Icon, IconTile, Text } from '../../../shared/ui';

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

interface Detail {
  text: string;
  maxLineCount?: number;
}

interface EventRowProps {
  event: TimelineEvent;
  /** Offered for an event that has a mail or a PDF. */
  onPress(title: string): void;
}

export function EventRow({ event, onPress }: EventRowProps) {
  const { t } = useTranslation('timeline');
  const title = getTitle(event, t);
  const hasContent = event.type === 'sent' || 'sender' in event;
  const content = (
    <View className="flex-row gap-3 py-3">
      <IconTile {...APPEARANCES[event.type]} />
      <View className="flex-1 justify-center">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="bodyStrong" className="max-w-full">
            {title}
          </Text>
          <Text variant="secondary" color="muted-foreground">
            {formatDate(event.at)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            {listDetails(event, t).map(({ text, maxLineCount }, index) => (
              <Text
                key={index}
                variant="secondary"
                color="muted-foreground"
                numberOfLines={maxLineCount}
              >
                {text}
              </Text>
            ))}
          </View>
          {hasContent && <Icon icon={ChevronRight} color="muted-foreground" size={18} />}
        </View>
      </View>
    </View>
  );
  return hasContent ? (
    <Pressable role="button" className="active:opacity-60" onPress={() => onPress(title)}>
      {content}
    </Pressable>
  ) : (
    content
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

function listDetails(event: TimelineEvent, t: TFunction<'timeline'>): Detail[] {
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
      return (event.collection?.items ?? []).map(item => ({
        text: `${getItemName(item, t)} ${formatMoney(item.amount)}`,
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
