import { screen } from '@testing-library/react-native';

import { buildClaim, stubClaims } from '../../../../test/builders/claim';
import {
  buildDocument,
  buildReconciliation,
  DOCUMENTS_PATH,
  stubDocuments,
} from '../../../../test/builders/document';
import { stubResponse } from '../../../../test/mockApi';
import { pressButton, renderClaimTab } from '../../../../test/renderApp';
import type { Document } from '../../../shared/api';

const CLAIM = buildClaim({ baseline_document_id: 'document-1' });
const REVISED_ESTIMATE = buildDocument({ id: 'document-2', name: 'Revised.pdf' });

function renderDocuments(documents: Document[], claim = CLAIM) {
  stubDocuments(documents);
  return renderClaimTab(claim, 'Documents');
}

test.each<[string, Partial<Document>, RegExp]>([
  ['a reconciled estimate shows its total', {}, /31 lines read. They add up to \$14,862.10/],
  ['a document shows its source', { source: 'client_link' }, /Client link · 9 pages/],
  [
    'a failure shows its cause',
    { parse_status: 'failed', failure_reason: 'password' },
    /The file has a password/,
  ],
  [
    'a scan shows the page being read',
    { parse_status: 'pending', ocr_progress: { finished_page_count: 3, page_count: 6 } },
    /Reading page 4 of 6/,
  ],
  [
    'a report shows its measurements',
    { report: { area_sf: '2840', pitch_rise: 8 } },
    /2,840 sq ft · 8\/12 pitch/,
  ],
  [
    'an estimate in doubt points to its pages and lines',
    {
      reconciliation: buildReconciliation({
        status: 'in_doubt',
        doubtful_page_numbers: [2, 3],
        missing_line_numbers: [5],
      }),
    },
    /Check pages 2–3. Line 5 may be missing/,
  ],
])('%s', async (_name, overrides, expectedText) => {
  await renderDocuments([buildDocument(overrides)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the claim is refreshed when its estimate has been read', async () => {
  await renderDocuments([buildDocument({ parse_status: 'pending' })], buildClaim());
  await screen.findByText('Upload · Reading');

  stubClaims([CLAIM]);
  stubDocuments([buildDocument()]);

  expect(await screen.findByText('Next: roof questions')).toBeOnTheScreen();
});

test('the next step skips the roof questions once they are answered', async () => {
  await renderDocuments([buildDocument()], { ...CLAIM, has_roof_profile: true });

  await pressButton('Next: findings');

  expect(await screen.findByRole('tab', { name: 'Findings' })).toBeSelected();
});

test('a later estimate can be put in use', async () => {
  stubResponse('POST', `${DOCUMENTS_PATH}/document-2/select`, undefined);
  await renderDocuments([buildDocument(), REVISED_ESTIMATE]);

  await pressButton('Use this estimate');

  expect(await screen.findByText('This estimate is now in use')).toBeOnTheScreen();
});

test('a later estimate is not offered once a counter is sent', async () => {
  await renderDocuments([buildDocument({ is_frozen: true }), REVISED_ESTIMATE]);

  await screen.findByText('Revised.pdf');

  expect(screen.queryByText('Use this estimate')).toBeNull();
});

test('a document is removed after confirmation', async () => {
  stubResponse('DELETE', `${DOCUMENTS_PATH}/document-1`, undefined);
  await renderDocuments([buildDocument()]);
  await pressButton(/Estimate.pdf/);
  await pressButton('Remove');
  await screen.findByText('Remove this document?');
  stubDocuments([]);

  await pressButton('Yes, remove');

  expect(await screen.findByText('Add the insurer’s estimate')).toBeOnTheScreen();
});

test('the claim email is copied', async () => {
  const { sharing } = await renderDocuments([]);

  await pressButton('Copy the claim email');

  expect(sharing.copyText).toHaveBeenCalledWith(CLAIM.inbound_email);
});

test('the original is shared under the document’s name', async () => {
  stubResponse('GET', '/files/file-1', { type: 'application/pdf' });
  const { sharing } = await renderDocuments([buildDocument()]);
  await pressButton(/Estimate.pdf/);
  await pressButton('View original');

  await pressButton('Share');

  expect(sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Estimate.pdf' }));
});
