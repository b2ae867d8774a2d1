import type { APIRequestContext } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { createOpenedClaim } from './counter';
import type { Claim } from '../../src/shared/api/generated/client';

/** Returns an opened claim of an account that has a company name. */
export async function createSendableClaim(api: APIRequestContext): Promise<Claim> {
  await api.patch('account', { data: { company_name: 'Ridgeline Roofing' } });
  return createOpenedClaim(api);
}

/** Returns the PDF's text with its whitespace collapsed. Needs `pdftotext`. */
export function extractPdfText(content: Buffer): string {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: content, encoding: 'utf8' });
  return text.replace(/\s+/g, ' ');
}

/** Returns the text of the PDF in the latest mail to `recipient`. */
export async function readMailedPdf(api: APIRequestContext, recipient: string): Promise<string> {
  const messages: { recipient: string }[] = await (await api.get('dev/mail')).json();
  const index = messages.map(mail => mail.recipient).lastIndexOf(recipient);
  return extractPdfText(await (await api.get(`dev/mail/${index}/attachment`)).body());
}
