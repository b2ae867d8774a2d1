import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SmsLinkActions } from './SmsLinkActions';
import { Language, LinkChannel, type Claim } from '../../../shared/api';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../../shared/forms';
import { LANGUAGE_NAMES } from '../../../shared/i18n';
import { Button, Chip, Notice, Sheet, Text } from '../../../shared/ui';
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
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {Object.values(LinkChannel).map(channel => (
          <Chip
            key={channel}
            label={t(`request.channel.${channel}`)}
            isSelected={channel === model.channel}
            onPress={() => form.setValue('channel', channel)}
          />
        ))}
      </View>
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
      <Text variant="secondaryStrong">{t('request.language')}</Text>
      <View role="radiogroup" className="-mt-1.5 flex-row flex-wrap gap-2">
        {Object.values(Language).map(language => (
          <Chip
            key={language}
            label={LANGUAGE_NAMES[language]}
            isSelected={language === model.language}
            onPress={() => form.setValue('language', language)}
          />
        ))}
      </View>
    </Sheet>
  );
}
