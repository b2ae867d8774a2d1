import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createClientLink, Language, updateClaim, type Claim } from '../../../shared/api';
import { emailSchema, optionalPhoneSchema } from '../../../shared/forms';
import { getCurrentLanguage } from '../../../shared/i18n';
import { useClaimMutation } from '../../../shared/query';
import { useServices } from '../../../shared/services';

const fieldsSchema = z.object({ phone: z.string(), email: z.string(), language: z.enum(Language) });
const requestSchema = z.discriminatedUnion('channel', [
  // Without a number, the composer offers the phone's contacts.
  fieldsSchema.extend({ channel: z.literal('sms'), phone: optionalPhoneSchema }),
  fieldsSchema.extend({ channel: z.literal('email'), email: emailSchema }),
]);

type ClientRequest = z.output<typeof requestSchema>;

export interface SmsLink {
  url: string;
  text: string;
  hasComposer: boolean;
}

export function useClientRequestForm(claim: Claim) {
  const { sharing } = useServices();
  const form = useForm<ClientRequest>({
    resolver: zodResolver(requestSchema),
    defaultValues: {
      channel: claim.client_email && !claim.client_phone ? 'email' : 'sms',
      phone: claim.client_phone ?? '',
      email: claim.client_email ?? '',
      language: getCurrentLanguage(),
    },
  });

  async function composeSms({ phone, language }: ClientRequest): Promise<SmsLink> {
    if (phone && !claim.client_phone) {
      await updateClaim(claim.id, { client_phone: phone });
    }
    const link = await createClientLink(claim.id, { channel: 'sms', language });
    const message = { url: link.url ?? '', text: link.sms_text ?? '' };
    try {
      await sharing.composeSms(phone, message.text);
      return { ...message, hasComposer: true };
    } catch {
      return { ...message, hasComposer: false };
    }
  }

  async function sendEmail({ email, language }: ClientRequest) {
    if (!claim.client_email) {
      await updateClaim(claim.id, { client_email: email });
    }
    await createClientLink(claim.id, { channel: 'email', email, language });
    return email;
  }

  const smsRequest = useClaimMutation(claim.id, composeSms);
  const emailRequest = useClaimMutation(claim.id, sendEmail);
  const [channel, language] = form.watch(['channel', 'language']);
  const request = channel === 'sms' ? smsRequest : emailRequest;
  const { dirtyFields } = form.formState;

  return {
    form,
    channel,
    language,
    hasUnsavedInput: Boolean(dirtyFields.phone || dirtyFields.email),
    smsLink: smsRequest.data,
    emailRecipient: emailRequest.data,
    isPending: request.isPending,
    submitRequest: form.handleSubmit(values => request.mutate(values)),
  };
}
