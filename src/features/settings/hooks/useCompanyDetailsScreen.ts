import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useLogoEditor } from './useLogoEditor';
import { optionalLineSchema, optionalPhoneSchema, requiredLineSchema } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { useAccountQuery, useUpdateAccountMutation } from '../../../shared/session';

const companySchema = z.object({
  company_name: requiredLineSchema,
  company_phone: optionalPhoneSchema,
  license_number: optionalLineSchema,
});

export function useCompanyDetailsScreen() {
  const navigation = useAppNavigation();
  const accountQuery = useAccountQuery();
  const update = useUpdateAccountMutation();
  const logoEditor = useLogoEditor();
  const user = accountQuery.data;
  const form = useForm({
    resolver: zodResolver(companySchema),
    // A refetch of the account must not replace what the user has typed.
    resetOptions: { keepDirtyValues: true },
    values: {
      company_name: user?.company_name ?? '',
      company_phone: user?.company_phone ?? '',
      license_number: user?.license_number ?? '',
    },
  });

  // An effect runs after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [update.isSuccess, navigation]);

  return {
    accountQuery,
    logoEditor,
    control: form.control,
    hasUnsavedInput: Object.keys(form.formState.dirtyFields).length > 0 && !update.isSuccess,
    isSaving: update.isPending,
    saveCompany: form.handleSubmit(values => update.mutate(values)),
  };
}
