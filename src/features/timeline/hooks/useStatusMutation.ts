import { changeClaimStatus, type StatusChange } from '../../../shared/api';
import { useClaimMutation } from '../../../shared/query';

export function useStatusMutation(claimId: string) {
  return useClaimMutation(claimId, (status: StatusChange) =>
    changeClaimStatus(claimId, { status }),
  );
}
