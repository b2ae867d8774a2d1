import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ComparedLine } from '../../../shared/api';
import { formatMoney, formatQuantity } from '../../../shared/format';
import { FormTextField, NUMBER_INPUT_PROPS } from '../../../shared/forms';
import { getCurrentLanguage } from '../../../shared/i18n';
import { Button, Chip, Sheet, Text } from '../../../shared/ui';
import { useGrantForm } from '../hooks/useGrantForm';

interface GrantSheetProps {
  claimId: string;
  line: ComparedLine;
  onClose(): void;
}

export function GrantSheet({ claimId, line, onClose }: GrantSheetProps) {
  const { t } = useTranslation(['timeline', 'common']);
  const form = useGrantForm(claimId, line, onClose);
  const sentQuantity = formatQuantity(line.quantity);
  return (
    <Sheet
      title={line.description[getCurrentLanguage()]}
      footer={
        <Button label={t('common:save')} isPending={form.isSaving} onPress={form.saveGrant} />
      }
      hasUnsavedInput={form.hasUnsavedInput}
      onClose={onClose}
    >
      <Text color="muted-foreground">
        {t('grant.asked', {
          quantity: sentQuantity,
          unit: line.unit,
          total: formatMoney(line.total),
        })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label={t('outcomes.approved')}
          isSelected={form.quantity === sentQuantity}
          onPress={() => form.setQuantity(sentQuantity)}
        />
        <Chip
          label={t('outcomes.denied')}
          isSelected={form.quantity === '0'}
          onPress={() => form.setQuantity('0')}
        />
      </View>
      <FormTextField
        control={form.control}
        name="quantity"
        label={t('grant.quantity')}
        unit={line.unit}
        {...NUMBER_INPUT_PROPS}
      />
      <FormTextField
        control={form.control}
        name="amount"
        label={t('grant.amount')}
        placeholder={t('grant.amountPlaceholder')}
        {...NUMBER_INPUT_PROPS}
      />
    </Sheet>
  );
}
