import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EMAIL_INPUT_PROPS } from '../../../shared/forms';
import { Badge, FieldError, Input, Text } from '../../../shared/ui';

interface RecipientFieldProps {
  control: Control<{ recipient: string }>;
  estimateRecipient: string | null;
}

export function RecipientField({ control, estimateRecipient }: RecipientFieldProps) {
  const { t } = useTranslation('send');
  const { field, fieldState } = useController({ control, name: 'recipient' });
  return (
    <View className="gap-1.5">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="secondaryStrong" aria-hidden>
          {t('recipient.label')}
        </Text>
        {field.value === estimateRecipient && (
          <Badge label={t('recipient.fromEstimate')} tone="info" />
        )}
      </View>
      <Input
        {...EMAIL_INPUT_PROPS}
        ref={field.ref}
        label={t('recipient.label')}
        placeholder={t('recipient.placeholder')}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
