import type { Counter, CounterLine, Findings } from '../../src/shared/api';

export function buildFindings(overrides: Partial<Findings> = {}): Findings {
  return {
    finding_count: 2,
    categories: [
      { rule: 'steep_charge', line_count: 1 },
      { rule: 'drip_edge', line_count: 1 },
    ],
    recoverable_total: '3047.80',
    carrier_total: '14862.10',
    blocker: null,
    ...overrides,
  };
}

export function buildCounterLine(overrides: Partial<CounterLine> = {}): CounterLine {
  return {
    id: 'line-1',
    finding_key: 'drip_edge',
    rule: 'drip_edge',
    kind: 'missing',
    code: 'RFG DRIP',
    description: { en: 'Drip edge', es: 'Borde de goteo' },
    justification: {
      en: 'The estimate lists no drip edge.',
      es: 'El estimado no incluye borde de goteo.',
    },
    edited_languages: [],
    allowed_quantity: '0.00',
    quantity: '246.00',
    unit: 'LF',
    unit_price: '3.50',
    total: '861.00',
    price_source: 'default',
    price_key: 'drip_edge',
    has_code_citation: true,
    payable_on_completion: false,
    included: true,
    exclusion_reason: null,
    is_edited: false,
    review_reason: null,
    photo: 'eave_edge',
    ...overrides,
  };
}

export function buildCounter(overrides: Partial<Counter> = {}): Counter {
  return {
    lines: [buildCounterLine()],
    included_count: 1,
    recoverable_total: '861.00',
    payable_on_completion_total: '0.00',
    ...overrides,
  };
}
