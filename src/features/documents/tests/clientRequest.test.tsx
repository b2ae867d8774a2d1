import { screen, userEvent } from '@testing-library/react-native';

import { buildClaim } from '../../../../test/builders/claim';
import { stubDocuments } from '../../../../test/builders/document';
import { listRequestBodies, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderClaimTab, typeInto } from '../../../../test/renderApp';
import type { ClaimDetail, ClientLink } from '../../../shared/api';

const LINKS_PATH = '/claims/claim-1/client-links';
const PHONE = '(555) 010-0142';
const LINK: ClientLink = {
  id: 'link-1',
  channel: 'sms',
  expires_at: '2027-01-18T15:00:00Z',
  url: 'https://api.eavemark.example/share/token',
  sms_text: 'Please share your estimate: https://api.eavemark.example/share/token',
};

async function renderRequestSheet(claimOverrides: Partial<ClaimDetail>) {
  stubDocuments([]);
  stubResponse('POST', LINKS_PATH, LINK);
  const services = await renderClaimTab(buildClaim(claimOverrides), 'Documents');
  await pressButton(/Request from client/);
  return services;
}

test('an SMS request opens the composer with the link', async () => {
  const { sharing } = await renderRequestSheet({ client_phone: PHONE });

  await pressButton('Write the text');

  await screen.findByText('Your link is ready');
  expect(sharing.composeSms).toHaveBeenCalledWith(PHONE, LINK.sms_text);
});

test('an SMS is never reported as sent', async () => {
  await renderRequestSheet({ client_phone: PHONE });

  await pressButton('Write the text');

  await screen.findByText('Your link is ready');
  expect(screen.queryByText(/\bsent\b/i)).toBeNull();
});

test('a phone without a composer offers to copy the link', async () => {
  const { sharing } = await renderRequestSheet({ client_phone: PHONE });
  sharing.composeSms.mockRejectedValue(new Error('No SMS handler'));
  await pressButton('Write the text');
  await screen.findByText('This phone can’t write a text');

  await pressButton('Copy the link');

  expect(sharing.copyText).toHaveBeenCalledWith(LINK.url);
});

test('a typed phone number is saved to a claim without one', async () => {
  stubResponse('PATCH', '/claims/claim-1', buildClaim());
  await renderRequestSheet({});

  await typeInto('Client phone', PHONE);
  await pressButton('Write the text');

  await screen.findByText('Your link is ready');
  expect(listRequestBodies('PATCH', '/claims/claim-1')).toEqual([{ client_phone: PHONE }]);
});

test('an email request uses the chosen language', async () => {
  await renderRequestSheet({ client_email: 'dana@home.example' });

  await userEvent.press(screen.getByRole('radio', { name: 'Español' }));
  await pressButton('Send the email');

  await screen.findByText('The link is on its way to dana@home.example');
  expect(listRequestBodies('POST', LINKS_PATH)).toEqual([
    { channel: 'email', email: 'dana@home.example', language: 'es' },
  ]);
});

test('an email request needs a valid address', async () => {
  await renderRequestSheet({});

  await userEvent.press(screen.getByRole('radio', { name: 'Email' }));
  await pressButton('Send the email');

  expect(await screen.findByText('Enter an email like name@company.com.')).toBeOnTheScreen();
});
