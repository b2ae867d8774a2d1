import DollarSign from 'lucide-react-native/icons/dollar-sign';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import type { Price } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';
import { FormTextField, NUMBER_INPUT_PROPS } from '../../../shared/forms';
import { getCurrentLanguage } from '../../../shared/i18n';
import { Button, Sheet, Text } from '../../../shared/ui';
import { usePriceForm } from '../hooks/usePriceForm';

export function PriceSheet({ price, onClose }: { price: Price; onClose(): void }) {
  const { t } = useTranslation(['prices', 'common']);
  const form = usePriceForm(price, onClose);
  return (
    <Sheet
      title={price.name[getCurrentLanguage()]}
      footer={
        <Button label={t('common:save')} isPending={form.isSaving} onPress={form.savePrice} />
      }
      hasUnsavedInput={form.hasUnsavedInput}
      onClose={onClose}
    >
      <FormTextField
        {...NUMBER_INPUT_PROPS}
        control={form.control}
        name="unit_price"
        label={t('yourPrice', { perUnit: t(`perUnit.${price.unit}`) })}
        icon={DollarSign}
        autoFocus
      />
      <Text variant="secondary" color="muted-foreground">
        {t('editorHint')}
      </Text>
      {price.saved_price !== null && (
        <Button
          label={t('useDefault', { price: formatMoney(price.default_price) })}
          icon={RotateCcw}
          variant="secondary"
          isPending={form.isClearing}
          onPress={form.clearPrice}
        />
      )}
    </Sheet>
  );
}
