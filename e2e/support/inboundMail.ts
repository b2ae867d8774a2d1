import { test, type APIRequestContext } from '@playwright/test';
import { createTransport } from 'nodemailer';

import { downloadSample } from './documents';

/**
 * Mails the sample revision over SMTP. It is renumbered and repriced, and grants the steep charge,
 * the drip edge, the permit and 10 of 22 LF of valley, but no high roof charge.
 */
export async function mailRevisedEstimate(api: APIRequestContext, inboundEmail: string) {
  const { name, buffer } = await downloadSample(api, 'revised-estimate');
  await createTransport({ host: '127.0.0.1', port: test.info().config.metadata.smtpPort }).sendMail(
    {
      from: 'm.okafor@loneprairie.example',
      to: inboundEmail,
      subject: 'Re: 43-K812',
      text: 'Revised estimate attached.',
      attachments: [{ filename: name, content: buffer }],
    },
  );
}
