import type {
  Document,
  DocumentList,
  EstimateReview,
  Reconciliation,
  StoredEstimateLine,
} from '../../src/shared/api';
import { stubResponse } from '../mockApi';

export const DOCUMENTS_PATH = '/claims/claim-1/documents';

export function buildReconciliation(overrides: Partial<Reconciliation> = {}): Reconciliation {
  return {
    status: 'reconciled',
    line_count: 31,
    line_total: '14862.10',
    printed_total: '14862.10',
    doubtful_page_numbers: [],
    missing_line_numbers: [],
    ...overrides,
  };
}

/** A reconciled estimate, unless `overrides` says otherwise. */
export function buildDocument(overrides: Partial<Document> = {}): Document {
  const isEstimate = (overrides.parse_status ?? 'parsed') === 'parsed' && !overrides.report;
  return {
    id: 'document-1',
    claim_id: 'claim-1',
    source: 'upload',
    file_id: 'file-1',
    file_ids: ['file-1'],
    mime: 'application/pdf',
    name: 'Estimate.pdf',
    page_count: 9,
    parse_status: 'parsed',
    ocr_progress: null,
    failure_reason: null,
    reconciliation: isEstimate ? buildReconciliation() : null,
    report: null,
    is_frozen: false,
    received_at: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}

/** Has one section with one line. */
export function buildEstimateReview(
  document: Document,
  lineOverrides: Partial<StoredEstimateLine> = {},
): EstimateReview {
  const line: StoredEstimateLine = {
    id: 'line-6',
    line_no: '6',
    code: null,
    description: 'Valley metal',
    action: 'replace',
    section: ['Roof'],
    notes: [],
    quantity: '40.00',
    unit: 'LF',
    unit_price: '7.10',
    tax_and_markup: '0',
    total: '284.00',
    counted_in_total: true,
    is_paid_when_incurred: false,
    is_unverified: false,
    page_number: 2,
    ...lineOverrides,
  };
  return {
    document,
    carrier_name: 'Lone Prairie Mutual',
    claim_number: '43-K812',
    insured_name: 'Dana Whitlock',
    date_of_loss: '2024-05-14',
    summary: {
      line_item_total: '14862.10',
      subtotal_before_tax: null,
      overhead_and_profit: null,
      replacement_cost_value: null,
      deductible: '2500.00',
      recoverable_depreciation: null,
    },
    sections: [{ path: line.section, lines: [line], line_total: '284.00', printed_total: null }],
  };
}

export function stubDocuments(documents: Document[]) {
  stubResponse<DocumentList>('GET', DOCUMENTS_PATH, { documents });
}
