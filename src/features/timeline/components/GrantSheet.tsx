import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import type { ComparedLine } from '../../../shared/api';
import { formatMoney, formatQuantity } from '../../../shared/format';
import { FormTextField, NUMBER_INPUT_PROPS } from '../../../shared/forms';
import { getCurrentLanguage } from '../../../shared/i18n';
import { Button, ButtonRow, SectionLabel, Sheet, Text } from '../../../shared/ui';
import { useGrantForm } from '../hooks/useGrantForm';

interface GrantSheetProps {
  claimId: string;
  line: ComparedLine;
  onClose(): void;
}

export function GrantSheet({ claimId, line, onClose }: GrantSheetProps) {
  const { t } = useTranslation(['timeline', 'common']);
  const form = useGrantForm(claimId, line, onClose);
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
          quantity: formatQuantity(line.quantity),
          unit: line.unit,
          total: formatMoney(line.total),
        })}
      </Text>
      <ButtonRow>
        <Button
          label={t('grant.full')}
          icon={Check}
          variant="secondary"
          isDisabled={form.isSaving}
          onPress={form.approveLine}
        />
        <Button
          label={t('outcomes.denied')}
          icon={Ban}
          variant="secondary"
          isDisabled={form.isSaving}
          onPress={form.denyLine}
        />
      </ButtonRow>
      <SectionLabel label={t('grant.partial')} />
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
