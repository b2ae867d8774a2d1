import type { Comparison } from '../../src/shared/api';

export function buildComparison(overrides?: Partial<Comparison>): Comparison {
  return {
    revision_number: 1,
    sent_total: '156.20',
    granted_total: '72.50',
    revised_document_id: 'document-2',
    needs_line_confirmation: false,
    proposed_status: 'partially_approved',
    is_superseded: false,
    lines: [
      {
        id: 'line-1',
        description: { en: 'Valley metal', es: 'Metal para valle' },
        quantity: '22.00',
        unit: 'LF',
        unit_price: '7.10',
        total: '156.20',
        payable_on_completion: false,
        grant: { outcome: 'partially_approved', quantity: '10.00', amount: '72.50' },
      },
    ],
    ...overrides,
  };
}
