import type { User } from '../../src/shared/api';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'office@ridgeline.example',
    company_name: 'Ridgeline Roofing',
    company_phone: '(555) 010-0177',
    license_number: null,
    logo_file_id: null,
    language: 'en',
    credit_balance: 5,
    followup_days: 7,
    created_at: '2027-01-02T15:00:00Z',
    ...overrides,
  };
}
