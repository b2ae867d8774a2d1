import type { ClaimDetail, ClaimList } from '../../src/shared/api';
import { stubResponse } from '../mockApi';

export function buildClaim(overrides: Partial<ClaimDetail> = {}): ClaimDetail {
  return {
    id: 'claim-1',
    user_id: 'user-1',
    address: '4821 Pecan Hollow Dr, Plano, TX 75024',
    lat: null,
    lng: null,
    property_confirmed: false,
    client_name: null,
    client_phone: null,
    client_email: null,
    carrier_name: null,
    claim_number: null,
    inbound_email: 'pecan-k7m2q5xw4dab@in.eavemark.example',
    baseline_document_id: null,
    has_roof_profile: false,
    status: 'draft',
    finding_count: 0,
    recoverable_total: '0',
    ungranted_total: null,
    approved_total: '0',
    collectible_total: '0',
    has_unread_reply: false,
    has_due_followup: false,
    opened_at: null,
    sent_at: null,
    next_reminder_at: null,
    job_completed_at: null,
    next_collection_reminder_at: null,
    collected_at: null,
    created_at: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}

export function buildOpenedClaim(overrides: Partial<ClaimDetail> = {}): ClaimDetail {
  return buildClaim({
    status: 'opened',
    baseline_document_id: 'document-1',
    has_roof_profile: true,
    opened_at: '2027-01-05T15:00:00Z',
    ...overrides,
  });
}

/** Stubs the list and each claim's detail. */
export function stubClaims(claims: ClaimDetail[]) {
  stubResponse<ClaimList>('GET', '/claims', {
    claims,
    outstanding_total: '0',
    approved_total: '0',
  });
  claims.forEach(claim => stubResponse('GET', `/claims/${claim.id}`, claim));
}
