import { queryOptions } from '@tanstack/react-query';

import { listPhotoRequirements } from '../../../shared/api';
import { queryKeys } from '../../../shared/query';

export function getPhotosQueryOptions(claimId: string) {
  return queryOptions({
    queryKey: queryKeys.photos(claimId),
    queryFn: () => listPhotoRequirements(claimId),
  });
}
