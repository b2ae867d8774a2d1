import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import { SmsLinkActions } from './SmsLinkActions';
import { Language, LinkChannel, type Claim } from '../../../shared/api';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../../shared/forms';
import { LANGUAGE_NAMES } from '../../../shared/i18n';
import { Button, ChipGroup, Notice, Sheet, Text } from '../../../shared/ui';
import { useClientRequestForm } from '../hooks/useClientRequestForm';

export function ClientRequestSheet({ claim, onClose }: { claim: Claim; onClose(): void }) {
  const { t } = useTranslation(['documents', 'claims', 'common']);
  const { form, smsLink, emailRecipient, ...model } = useClientRequestForm(claim);
  if (smsLink || emailRecipient) {
    return (
      <Sheet
        title={t('request.title')}
        footer={<Button label={t('common:done')} onPress={onClose} />}
        onClose={onClose}
      >
        {smsLink ? (
          <SmsLinkActions link={smsLink} />
        ) : (
          <Notice
            tone="success"
            icon={MailCheck}
            title={t('request.emailQueued.title', { email: emailRecipient })}
            message={t('request.emailQueued.message')}
          />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('request.title')}
      footer={
        <Button
          label={t(`request.submit.${model.channel}`)}
          isPending={model.isPending}
          onPress={model.submitRequest}
        />
      }
      hasUnsavedInput={model.hasUnsavedInput}
      onClose={onClose}
    >
      <Text color="muted-foreground">{t('request.explanation')}</Text>
      <ChipGroup
        options={Object.values(LinkChannel)}
        getLabel={channel => t(`request.channel.${channel}`)}
        isSelected={channel => channel === model.channel}
        onPress={channel => form.setValue('channel', channel)}
      />
      {model.channel === 'sms' && (
        <FormTextField
          control={form.control}
          name="phone"
          label={t('claims:fields.clientPhone')}
          inputMode="tel"
        />
      )}
      {model.channel === 'email' && (
        <FormTextField
          control={form.control}
          name="email"
          label={t('claims:fields.clientEmail')}
          {...EMAIL_INPUT_PROPS}
        />
      )}
      <Text variant="secondaryStrong" className="-mb-1.5">
        {t('request.language')}
      </Text>
      <ChipGroup
        options={Object.values(Language)}
        getLabel={language => LANGUAGE_NAMES[language]}
        isSelected={language => language === model.language}
        onPress={language => form.setValue('language', language)}
      />
    </Sheet>
  );
}
