import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails, splitAddress } from '../../../shared/format';
import { BackHeader, ConfirmSheet, IconButton, QueryView, Screen } from '../../../shared/ui';
import { EditClaimSheet } from '../components/EditClaimSheet';
import { StatusBadge } from '../components/StatusBadge';
import { useClaimDetailScreen } from '../hooks/useClaimDetailScreen';
import { CurrentClaimContext } from '../hooks/useCurrentClaim';

/** The claim's header, above the tab navigator in `children`. */
export function ClaimDetailScreen({ children }: PropsWithChildren) {
  const { t } = useTranslation(['claims', 'common']);
  const model = useClaimDetailScreen();
  const { claim } = model;
  if (!claim) {
    return (
      <Screen>
        <BackHeader title={t('claim')} />
        <QueryView query={model.claimQuery}>{() => null}</QueryView>
      </Screen>
    );
  }

  const { street, locality } = splitAddress(claim.address);
  return (
    <Screen>
      <BackHeader
        title={street}
        subtitle={joinDetails(claim.carrier_name, claim.claim_number) || locality}
        badge={<StatusBadge status={claim.status} />}
        trailing={
          <IconButton
            icon={EllipsisVertical}
            label={t('edit.title')}
            variant="plain"
            onPress={() => model.setOpenSheet('edit')}
          />
        }
      />
      <CurrentClaimContext value={claim}>{children}</CurrentClaimContext>
      {model.openSheet && (
        <EditClaimSheet
          claim={claim}
          onDelete={() => model.setOpenSheet('delete')}
          onClose={model.closeSheet}
        >
          {model.openSheet === 'delete' && (
            <ConfirmSheet
              title={t('delete.title')}
              message={t('delete.message', { street })}
              confirmLabel={t('common:confirmDelete')}
              isDestructive
              isPending={model.isDeleting}
              onConfirm={model.deleteClaim}
              onClose={() => model.setOpenSheet('edit')}
            />
          )}
        </EditClaimSheet>
      )}
    </Screen>
  );
}
