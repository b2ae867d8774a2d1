import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  CLAIM,
  CLAIM_PATH,
  PDF_PATH,
  renderSendTab,
  SEND_PATH,
  stubOverview,
  stubSendAndPdf,
} from './support';
import { stubClaims } from '../../../../test/builders/claim';
import { buildFindings } from '../../../../test/builders/counter';
import {
  buildDocument,
  buildEstimateReview,
  stubDocuments,
} from '../../../../test/builders/document';
import { buildRevision } from '../../../../test/builders/sending';
import { buildUser } from '../../../../test/builders/user';
import { createFakeServices } from '../../../../test/fakes/services';
import {
  listRequestBodies,
  mockApi,
  stubError,
  stubNoResponse,
  stubResponse,
} from '../../../../test/mockApi';
import { pressButton, renderClaimTab, typeInto } from '../../../../test/renderApp';
import type { SendOverview } from '../../../shared/api';

const FINDINGS_PATH = `${CLAIM_PATH}/findings`;
const ESTIMATE_PATH = `${CLAIM_PATH}/documents/${CLAIM.baseline_document_id}/estimate`;
const SEND_LABEL = 'Send $4,644.50 counter';

async function switchSpanishTabToEnglish(overrides?: Partial<SendOverview>) {
  stubResponse('GET', '/account', buildUser({ language: 'es' }));
  stubOverview(overrides);
  await renderClaimTab(CLAIM, 'Enviar', { ...createFakeServices(), languageCode: 'es' });
  await userEvent.press(await screen.findByRole('switch', { name: 'Enviar en inglés' }));
}

function expectRequests(path: string, expectedBodies: object[]) {
  return waitFor(() => expect(listRequestBodies('POST', path)).toMatchObject(expectedBodies));
}

beforeEach(stubSendAndPdf);

test('a send asks for the notification permission', async () => {
  const { notifications } = await renderSendTab();

  await pressButton(SEND_LABEL);

  await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
});

test('a failed send does not ask for the notification permission', async () => {
  mockApi.onPost(SEND_PATH).networkError();
  const { notifications } = await renderSendTab();

  await pressButton(SEND_LABEL);

  await screen.findByText('Needs connection');
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('editing the recipient clears its source', async () => {
  await renderSendTab();
  await screen.findByText('from estimate');

  await typeInto('Adjuster’s email', 'desk@loneprairie.example');

  expect(screen.queryByText('from estimate')).toBeNull();
});

test('an invalid recipient is refused beside its field', async () => {
  await renderSendTab({ recipient: null, estimate_recipient: null });

  await pressButton(SEND_LABEL);

  expect(await screen.findByText(/Enter an email like/)).toBeOnTheScreen();
  expect(listRequestBodies('POST', SEND_PATH)).toEqual([]);
});

test('missing photos warn without blocking the send', async () => {
  await renderSendTab({ missing_photo_count: 2 });
  await screen.findByText('2 photos missing');

  await pressButton(SEND_LABEL);

  await expectRequests(SEND_PATH, [{ recipient: 'claims@loneprairie.example', language: 'en' }]);
});

test('a send repeated after a lost response has the same idempotency key', async () => {
  mockApi.onPost(SEND_PATH).networkError();
  await renderSendTab();
  await pressButton(SEND_LABEL);
  await screen.findByText('Needs connection');

  await pressButton(SEND_LABEL);

  const [firstBody] = listRequestBodies('POST', SEND_PATH) as object[];
  await expectRequests(SEND_PATH, [firstBody, firstBody]);
});

test('sending again after a delivery has a new idempotency key', async () => {
  await renderSendTab();
  await screen.findByText(SEND_LABEL);
  stubOverview({ revisions: [buildRevision()] });
  await pressButton(SEND_LABEL);
  await pressButton('Send again');

  await pressButton(SEND_LABEL);

  await expectRequests(SEND_PATH, [{}, {}]);
  const [firstBody, secondBody] = listRequestBodies('POST', SEND_PATH);
  expect(secondBody).not.toEqual(firstBody);
});

test('nothing is sent while a queued photo cannot upload', async () => {
  const services = createFakeServices();
  const write = { kind: 'photo', claimId: CLAIM.id, targetId: 'valley', payload: {} };
  await services.openStorage('user-user-1').setItem('writeQueue', JSON.stringify([write]));
  mockApi.onPost('/files').networkError();
  stubOverview();
  await renderClaimTab(CLAIM, 'Send', services);

  await pressButton(SEND_LABEL);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(listRequestBodies('POST', SEND_PATH)).toEqual([]);
});

test('a queued mail becomes sent without user action', async () => {
  await renderSendTab({ revisions: [buildRevision({ state: 'sending', sent_at: null })] });
  await screen.findByText('Sending…');
  const revision = buildRevision();

  stubOverview({ revisions: [revision] });
  stubClaims([
    {
      ...CLAIM,
      status: 'sent',
      sent_at: revision.sent_at,
      next_reminder_at: '2027-01-12T15:00:00Z',
    },
  ]);

  expect(await screen.findByText(/Follow-up reminder on Jan 12/)).toBeOnTheScreen();
});

test('a failed send can be retried', async () => {
  const revision = buildRevision({ state: 'failed', failure_reason: 'unavailable', sent_at: null });
  stubResponse('POST', `${CLAIM_PATH}/revisions/${revision.id}/retry`, revision);
  await renderSendTab({ revisions: [revision] });
  await screen.findByText('The email didn’t go out');
  stubOverview({ revisions: [{ ...revision, state: 'sending' }] });

  await pressButton('Retry');

  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
});

test('a bounce asks for another address instead of a retry', async () => {
  await renderSendTab({ revisions: [buildRevision({ state: 'bounced' })] });

  expect(await screen.findByText(/never reached claims@loneprairie.example/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('an earlier revision opens its stored PDF', async () => {
  await renderSendTab({ revisions: [buildRevision({ pdf_file_id: 'pdf-7' })] });

  await pressButton(/Supplement No. 1/);

  await waitFor(() => expect(listRequestBodies('GET', '/files/pdf-7')).toHaveLength(1));
});

test('Mark as sent needs no recipient', async () => {
  stubResponse('POST', `${CLAIM_PATH}/mark-sent`, buildRevision({ recipient: null }));
  await renderSendTab({ recipient: null });
  await pressButton(/^Sent it another way/);

  await pressButton('Mark as sent');

  await expectRequests(`${CLAIM_PATH}/mark-sent`, [{ language: 'en' }]);
});

test('Mark as sent does not wait for a download of the PDF', async () => {
  stubResponse('POST', `${CLAIM_PATH}/mark-sent`, buildRevision({ recipient: null }));
  stubNoResponse('GET', PDF_PATH);
  await renderSendTab();
  await pressButton(/^Sent it another way/);

  await pressButton('Mark as sent');

  await waitFor(() => expect(screen.queryByText('Mark as sent?')).not.toBeOnTheScreen());
});

test('a counter marked as sent offers to copy the email address of the claim', async () => {
  const { sharing } = await renderSendTab({ revisions: [buildRevision({ recipient: null })] });

  await pressButton('Copy the claim’s email');

  expect(sharing.copyText).toHaveBeenCalledWith(CLAIM.inbound_email);
});

test('company details are asked for before the first send', async () => {
  await renderSendTab({ is_company_missing: true });

  expect(await screen.findByRole('button', { name: 'Add company details' })).toBeOnTheScreen();
  expect(screen.queryByText(SEND_LABEL)).toBeNull();
});

test('a claim whose estimate was removed leads to Documents', async () => {
  stubResponse('GET', FINDINGS_PATH, buildFindings({ blocker: 'estimate_missing' }));
  stubDocuments([]);
  stubOverview();
  await renderClaimTab({ ...CLAIM, baseline_document_id: null }, 'Send');

  await pressButton('Add the estimate');

  expect(screen.getByRole('tab', { name: /^Documents/ })).toBeSelected();
});

test('a send refused for unconfirmed lines leads to the lines of the estimate', async () => {
  stubError('POST', SEND_PATH, 409, { code: 'baseline_unconfirmed', message: 'Check the lines.' });
  stubResponse('GET', ESTIMATE_PATH, buildEstimateReview(buildDocument()));
  await renderSendTab();
  await screen.findByText(SEND_LABEL);
  stubResponse('GET', FINDINGS_PATH, buildFindings({ blocker: 'lines_unconfirmed' }));

  await pressButton(SEND_LABEL);
  await pressButton('Check the lines');

  expect(await screen.findByText(/Valley metal/)).toBeOnTheScreen();
});

test('the claim number can be corrected before sending', async () => {
  await renderSendTab();

  await pressButton(/Claim 43-K812/);

  expect(screen.getByLabelText('Claim number')).toHaveDisplayValue('43-K812');
});

test('a Spanish user can send in English', async () => {
  await switchSpanishTabToEnglish();

  await pressButton('Enviar ($4,644.50)');

  await expectRequests(SEND_PATH, [{ language: 'en' }]);
});

test('a line edited only in Spanish is pointed out before sending in English', async () => {
  const description = { en: 'Drip edge', es: 'Borde de goteo' };

  await switchSpanishTabToEnglish({ one_language_edits: [{ description, edited_language: 'es' }] });

  expect(screen.getByText('Sus cambios no tienen versión en inglés')).toBeOnTheScreen();
  expect(screen.getByText('Borde de goteo')).toBeOnTheScreen();
});
