import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SendOverview } from '../../../shared/api';
import type { ColorName } from '../../../shared/theme/useTheme';
import { CardList, Icon, Text } from '../../../shared/ui';

interface SendSummaryProps {
  overview: SendOverview;
  /** Absent until the account has loaded. */
  followupDays?: number;
}

export function SendSummary({ overview, followupDays }: SendSummaryProps) {
  const { t } = useTranslation('send');
  const lines = t('summary.lineCount', { count: overview.line_count });
  return (
    <CardList>
      <SummaryRow
        icon={CircleCheck}
        color="success"
        text={t('summary.contents', { lines, count: overview.photo_count })}
      />
      <SummaryRow icon={Reply} text={t('summary.replies')} />
      {followupDays !== undefined && (
        <SummaryRow icon={Bell} text={t('summary.reminder', { days: followupDays })} />
      )}
    </CardList>
  );
}

interface SummaryRowProps {
  icon: LucideIcon;
  color?: ColorName;
  text: string;
}

function SummaryRow({ icon, color = 'muted-foreground', text }: SummaryRowProps) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <Icon icon={icon} color={color} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
