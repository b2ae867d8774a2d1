import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS, FormTextField } from '../../../shared/forms';
import type { clientFieldSchemas } from '../domain/clientFieldSchemas';

/** The homeowner's fields, for a `FormProvider` whose schema includes `clientFieldSchemas`. */
export function ClientFields() {
  const { t } = useTranslation('claims');
  const { control } = useFormContext<Record<keyof typeof clientFieldSchemas, string>>();
  return (
    <>
      <FormTextField
        control={control}
        name="client_name"
        label={t('fields.clientName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="client_phone"
        label={t('fields.clientPhone')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="client_email"
        label={t('fields.clientEmail')}
        {...EMAIL_INPUT_PROPS}
      />
    </>
  );
}
