import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClientFields } from './ClientFields';
import type { Claim } from '../../../shared/api';
import { FormTextField } from '../../../shared/forms';
import { Button, Sheet, Text } from '../../../shared/ui';
import { useEditClaimForm } from '../hooks/useEditClaimForm';

interface EditClaimSheetProps extends PropsWithChildren {
  claim: Claim;
  onDelete?(): void;
  onClose(): void;
}

export function EditClaimSheet({ claim, onDelete, onClose, children }: EditClaimSheetProps) {
  const { t } = useTranslation(['claims', 'common']);
  const { form, hasUnsavedInput, isSaving, saveClaim } = useEditClaimForm(claim, onClose);
  const isOpened = claim.opened_at !== null;
  return (
    <Sheet
      title={t('edit.title')}
      footer={<Button label={t('common:save')} isPending={isSaving} onPress={saveClaim} />}
      hasUnsavedInput={hasUnsavedInput}
      onClose={onClose}
    >
      {isOpened ? (
        <Text color="muted-foreground" selectable>
          {claim.address}
        </Text>
      ) : (
        <FormTextField control={form.control} name="address" label={t('fields.address')} />
      )}
      <FormTextField
        control={form.control}
        name="carrier_name"
        label={t('fields.carrierName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="claim_number"
        label={t('fields.claimNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormProvider {...form}>
        <ClientFields />
      </FormProvider>
      {!isOpened && onDelete && (
        <Button
          label={t('delete.action')}
          icon={Trash}
          variant="destructive"
          className="mt-2"
          onPress={onDelete}
        />
      )}
      {children}
    </Sheet>
  );
}
