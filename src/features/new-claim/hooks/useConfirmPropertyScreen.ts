import { CommonActions } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useSatelliteMap } from './useSatelliteMap';
import { createClaim } from '../../../shared/api';
import { useAppNavigation, useRouteParams } from '../../../shared/navigation';
import { queryKeys } from '../../../shared/query';

export function useConfirmPropertyScreen() {
  const { claimInput, location } = useRouteParams<'ConfirmProperty'>();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const map = useSatelliteMap(location);
  const isAddressLocated = location?.is_exact ?? false;
  const [isAdjustingPin, setIsAdjustingPin] = useState(!isAddressLocated);
  const canConfirm = isAddressLocated && map.isLoaded;

  const creation = useMutation({
    mutationFn: () =>
      createClaim({
        ...claimInput,
        lat: map.pin?.lat,
        lng: map.pin?.lng,
        property_confirmed: canConfirm,
      }),
    onSuccess(claim) {
      queryClient.invalidateQueries({ queryKey: queryKeys.claims });
      navigation.dispatch(({ routes: [homeRoute] }) =>
        CommonActions.reset({
          routes: [
            { key: homeRoute.key, name: 'Home' },
            { name: 'ClaimDetail', params: { claimId: claim.id } },
          ],
        }),
      );
    },
  });

  return {
    address: claimInput.address,
    map,
    isAddressLocated,
    canConfirm,
    isAdjustingPin,
    startAdjustingPin: () => setIsAdjustingPin(true),
    isSaving: creation.isPending,
    saveClaim: () => creation.mutate(),
  };
}
