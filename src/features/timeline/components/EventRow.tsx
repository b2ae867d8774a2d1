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

import type { TimelineEvent } from '../../../shared/api';
import { formatDate } from '../../../shared/format';
import type { Tone } from '../../../shared/theme/tones';
import { Icon, IconTile, Text, TextColumn } from '../../../shared/ui';
import { getEventTitle, listEventDetails, type EventDetail } from '../domain/eventText';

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
  const title = getEventTitle(event, t);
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
            {listEventDetails(event, t).map((detail, index) => (
              <DetailLine key={index} {...detail} />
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

function DetailLine({ text, amount, maxLineCount }: EventDetail) {
  return (
    <View className="flex-row flex-wrap justify-end gap-x-3">
      <TextColumn>
        <Text variant="secondary" color="muted-foreground" numberOfLines={maxLineCount}>
          {text}
        </Text>
      </TextColumn>
      {amount ? <Text variant="secondary">{amount}</Text> : null}
    </View>
  );
}
