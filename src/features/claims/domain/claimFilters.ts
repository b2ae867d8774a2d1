import { ClaimStatus, type ClaimSummary } from '../../../shared/api';
import { containsAllWords } from '../../../shared/format';

export type ClaimFilter = 'all' | 'needsAction' | ClaimStatus;

export interface FilterOption {
  filter: ClaimFilter;
  claimCount: number;
}

/** Offers only the filters that match a claim, and the selected one. */
export function listFilterOptions(
  claims: ClaimSummary[],
  selectedFilter: ClaimFilter,
): FilterOption[] {
  const filters: ClaimFilter[] = ['all', 'needsAction', ...Object.values(ClaimStatus)];
  return filters
    .map(filter => ({
      filter,
      claimCount: claims.filter(claim => matchesFilter(claim, filter)).length,
    }))
    .filter(option => option.claimCount > 0 || option.filter === selectedFilter);
}

export function matchesFilter(claim: ClaimSummary, filter: ClaimFilter): boolean {
  if (filter === 'needsAction') {
    return (
      claim.has_unread_reply || claim.has_due_followup || claim.next_collection_reminder_at !== null
    );
  }
  return filter === 'all' || claim.status === filter;
}

export function matchesSearch(claim: ClaimSummary, searchText: string): boolean {
  const fields = [claim.address, claim.client_name, claim.carrier_name, claim.claim_number];
  return containsAllWords(fields.join(' '), searchText);
}
