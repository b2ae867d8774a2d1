import { createContext } from 'react';

import type { ClaimDetail } from '../../../shared/api';
import { useRequiredContext } from '../../../shared/hooks/useRequiredContext';

export const CurrentClaimContext = createContext<ClaimDetail | null>(null);
CurrentClaimContext.displayName = 'CurrentClaimContext';

/** The claim whose tabs are on screen. */
export function useCurrentClaim(): ClaimDetail {
  return useRequiredContext(CurrentClaimContext);
}
