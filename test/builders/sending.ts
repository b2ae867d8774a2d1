import type { Revision, SendOverview } from '../../src/shared/api';

const ADJUSTER_EMAIL = 'claims@loneprairie.example';

export function buildSendOverview(overrides: Partial<SendOverview> = {}): SendOverview {
  return {
    recipient: ADJUSTER_EMAIL,
    estimate_recipient: ADJUSTER_EMAIL,
    total: '4644.50',
    line_count: 6,
    photo_count: 4,
    missing_photo_count: 0,
    one_language_edits: [],
    is_company_missing: false,
    revisions: [],
    ...overrides,
  };
}

export function buildRevision(overrides: Partial<Revision> = {}): Revision {
  return {
    id: 'revision-1',
    claim_id: 'claim-1',
    number: 1,
    language: 'en',
    pdf_file_id: 'pdf-1',
    total: '4644.50',
    recipient: ADJUSTER_EMAIL,
    created_at: '2027-01-05T15:00:00Z',
    state: 'sent',
    failure_reason: null,
    failure_detail: null,
    sent_at: '2027-01-05T15:00:02Z',
    ...overrides,
  };
}
