import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Ruler from 'lucide-react-native/icons/ruler';
import Send from 'lucide-react-native/icons/send';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClaimSummary } from '../../../shared/api';
import { formatDate, formatMoney } from '../../../shared/format';
import { Icon, Text } from '../../../shared/ui';

interface Hint {
  icon: LucideIcon;
  text: string;
}

/** What a claim waits for, on its card. */
export function NextStep({ claim }: { claim: ClaimSummary }) {
  const { t } = useTranslation('claims');
  const dueAction = findDueAction(claim, t);
  const hint = dueAction ?? findUpcomingStep(claim, t);
  const color = dueAction ? 'warning' : 'muted-foreground';
  return (
    hint && (
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon icon={hint.icon} color={color} size={16} />
        <Text variant="secondaryStrong" color={color} className="shrink">
          {hint.text}
        </Text>
      </View>
    )
  );
}

function findDueAction(claim: ClaimSummary, t: TFunction<'claims'>): Hint | null {
  if (claim.has_unread_reply) {
    return { icon: Mail, text: t('nextStep.newReply') };
  }
  if (claim.has_due_followup) {
    return { icon: Bell, text: t('nextStep.followUpToday') };
  }
  if (claim.next_collection_reminder_at) {
    return {
      icon: Banknote,
      text: t('nextStep.collect', { total: formatMoney(claim.collectible_total) }),
    };
  }
  return null;
}

function findUpcomingStep(claim: ClaimSummary, t: TFunction<'claims'>): Hint | null {
  if (claim.next_reminder_at) {
    return {
      icon: Bell,
      text: t('nextStep.followUpOn', { date: formatDate(claim.next_reminder_at) }),
    };
  }
  switch (claim.status) {
    case 'draft':
      return claim.baseline_document_id
        ? { icon: Ruler, text: t('nextStep.answerQuestions') }
        : { icon: Upload, text: t('nextStep.addEstimate') };
    case 'analyzed':
      return { icon: Lock, text: t('nextStep.findingCount', { count: claim.finding_count }) };
    case 'opened':
      return { icon: Send, text: t('nextStep.send') };
    case 'approved':
      return !claim.job_completed_at && Number(claim.collectible_total) > 0
        ? {
            icon: Flag,
            text: t('nextStep.onCompletion', { total: formatMoney(claim.collectible_total) }),
          }
        : null;
    default:
      return null;
  }
}
