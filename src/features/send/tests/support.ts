import { buildOpenedClaim } from '../../../../test/builders/claim';
import { buildRevision, buildSendOverview } from '../../../../test/builders/sending';
import { mockApi, stubResponse } from '../../../../test/mockApi';
import { renderClaimTab } from '../../../../test/renderApp';
import type { SendOverview } from '../../../shared/api';

export const CLAIM = buildOpenedClaim({
  claim_number: '43-K812',
  carrier_name: 'Lone Prairie Mutual',
});
export const CLAIM_PATH = `/claims/${CLAIM.id}`;
export const SEND_PATH = `${CLAIM_PATH}/send`;
export const PDF_PATH = `${CLAIM_PATH}/counter/pdf`;

export function stubOverview(overrides?: Partial<SendOverview>) {
  stubResponse('GET', SEND_PATH, buildSendOverview(overrides));
}

export function renderSendTab(overrides?: Partial<SendOverview>) {
  stubOverview(overrides);
  return renderClaimTab(CLAIM, 'Send');
}

export function stubSendAndPdf() {
  stubResponse('POST', SEND_PATH, buildRevision({ state: 'sending' }));
  mockApi.onGet(PDF_PATH).reply(200, new Blob([' '.repeat(1_400_000)]), {
    'content-disposition': 'attachment; filename="Supplement 43-K812.pdf"',
    'page-count': '3',
  });
}
