import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { ComparedLine } from '../../../shared/api';
import { formatQuantity } from '../../../shared/format';
import { getCurrentLanguage } from '../../../shared/i18n';
import { Badge, Text } from '../../../shared/ui';

const OUTCOME_TONES = {
  approved: 'success',
  partially_approved: 'warning',
  denied: 'destructive',
  unmarked: 'neutral',
} as const;

interface ComparedLineRowProps {
  line: ComparedLine;
  isEditable: boolean;
  onPress(): void;
}

export function ComparedLineRow({ line, isEditable, onPress }: ComparedLineRowProps) {
  const { t } = useTranslation('timeline');
  const outcome = line.grant?.outcome ?? 'unmarked';
  const granted = formatQuantity(line.grant?.quantity ?? 0);
  const sent = formatQuantity(line.quantity);
  const isQuantityShort = outcome === 'partially_approved' && granted !== sent;
  return (
    <Pressable
      role="button"
      disabled={!isEditable}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <Text variant="bodyStrong" className="flex-1">
        {line.description[getCurrentLanguage()]}
      </Text>
      <Badge
        tone={OUTCOME_TONES[outcome]}
        label={
          isQuantityShort
            ? t('comparison.partOf', { granted, sent, unit: line.unit })
            : t(`outcomes.${outcome}`)
        }
      />
    </Pressable>
  );
}
