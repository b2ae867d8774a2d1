import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ComparedLine } from '../../../shared/api';
import { formatMoney, formatQuantity } from '../../../shared/format';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { getCurrentLanguage } from '../../../shared/i18n';
import { Badge, Icon, Text } from '../../../shared/ui';

const ROW_CLASS = 'min-h-12 justify-center border-b border-border py-2 active:opacity-60';
const OUTCOME_TONES = {
  approved: 'success',
  partially_approved: 'warning',
  denied: 'destructive',
  unmarked: 'neutral',
} as const;

interface ComparedLineListProps {
  lines: ComparedLine[];
  /** Without it, the lines are read-only. */
  onEdit?(line: ComparedLine): void;
}

/** Collapses the approved lines into one row, so that the open ones stand out. */
export function ComparedLineList({ lines, onEdit }: ComparedLineListProps) {
  const { t } = useTranslation('timeline');
  const approvedLines = useDisclosure();
  const openLines = lines.filter(line => line.grant?.outcome !== 'approved');
  const approvedCount = lines.length - openLines.length;
  const isCollapsed = approvedCount > 1 && !approvedLines.isOpen;
  return (
    <View>
      {isCollapsed && (
        <Pressable
          role="button"
          aria-expanded={false}
          className={ROW_CLASS}
          onPress={approvedLines.open}
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <View className="flex-row items-center gap-1">
              <Text variant="bodyStrong">
                {t('comparison.lineCount', { count: approvedCount })}
              </Text>
              <Icon icon={ChevronDown} color="muted-foreground" size={18} />
            </View>
            <Badge tone="success" label={t('comparison.approvedLines')} />
          </View>
        </Pressable>
      )}
      {(isCollapsed ? openLines : lines).map(line => (
        <Pressable
          key={line.id}
          role="button"
          disabled={!onEdit}
          className={ROW_CLASS}
          onPress={() => onEdit?.(line)}
        >
          <View className="flex-row items-center gap-2 pb-0.5">
            <Text variant="bodyStrong" className="flex-1">
              {line.description[getCurrentLanguage()]}
            </Text>
            {onEdit && <Icon icon={ChevronRight} color="muted-foreground" size={18} />}
          </View>
          <LineOutcome line={line} />
        </Pressable>
      ))}
    </View>
  );
}

function LineOutcome({ line }: { line: ComparedLine }) {
  const { t } = useTranslation('timeline');
  const outcome = line.grant?.outcome ?? 'unmarked';
  const quantities = {
    granted: formatQuantity(line.grant?.quantity ?? 0),
    sent: formatQuantity(line.quantity),
  };
  const isQuantityShort =
    outcome === 'partially_approved' && quantities.granted !== quantities.sent;
  const sentAmount = formatMoney(line.total);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="secondary" color="muted-foreground" className="max-w-full">
        {line.grant
          ? t('comparison.amountOf', {
              granted: formatMoney(line.grant.amount),
              sent: sentAmount,
            })
          : sentAmount}
      </Text>
      <Badge
        tone={OUTCOME_TONES[outcome]}
        label={
          isQuantityShort
            ? t('comparison.partOf', { ...quantities, unit: line.unit })
            : t(`outcomes.${outcome}`)
        }
      />
    </View>
  );
}
