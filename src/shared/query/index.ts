export { createQueryClient } from './createQueryClient';
export { persistQueries } from './persistQueries';
export { invalidateClaim, queryKeys } from './queryKeys';
export { useClaimMutation } from './useClaimMutation';
export { IDLE_POLL_INTERVAL_MS, useInvalidateClaimOnChange } from './useInvalidateClaimOnChange';
