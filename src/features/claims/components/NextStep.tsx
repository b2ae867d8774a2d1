import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import Ruler from 'lucide-react-native/icons/ruler';
import Send from 'lucide-react-native/icons/send';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Claim } from '../../../shared/api';
import { formatDate } from '../../../shared/format';
import { Icon, Text } from '../../../shared/ui';

/** What a claim waits for, on its card. */
export function NextStep({ claim }: { claim: Claim }) {
  const { t } = useTranslation('claims');
  if (claim.next_reminder_at) {
    return (
      <Hint
        icon={Bell}
        text={t('nextStep.followUpOn', { date: formatDate(claim.next_reminder_at) })}
      />
    );
  }
  switch (claim.status) {
    case 'draft':
      return claim.baseline_document_id ? (
        <Hint icon={Ruler} text={t('nextStep.answerQuestions')} />
      ) : (
        <Hint icon={Upload} text={t('nextStep.addEstimate')} />
      );
    case 'analyzed':
      return <Hint icon={Lock} text={t('nextStep.findingCount', { count: claim.finding_count })} />;
    case 'opened':
      return <Hint icon={Send} text={t('nextStep.send')} />;
    default:
      return null;
  }
}

function Hint({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} color="muted-foreground" size={16} />
      <Text variant="secondaryStrong" color="muted-foreground" className="shrink">
        {text}
      </Text>
    </View>
  );
}
