import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { changeLanguage } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, requestCode, type CodeRequest } from '../../../shared/api';
import { emailSchema } from '../../../shared/forms';
import { getCurrentLanguage, LANGUAGE_NAMES } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';

const signInSchema = z.object({ email: emailSchema });

export function useSignInScreen() {
  const navigation = useAppNavigation();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '' } });
  const codeRequest = useMutation({
    mutationFn: (request: CodeRequest) => requestCode(request),
    meta: { hasInlineError: true },
    onSuccess: (_, { email }) => navigation.navigate('VerifyCode', { email }),
    onError: error => form.setError('email', { message: getErrorMessage(error) }),
  });
  const otherLanguage = getCurrentLanguage() === 'en' ? 'es' : 'en';

  return {
    control: form.control,
    isSubmitting: codeRequest.isPending,
    submitEmail: form.handleSubmit(values => codeRequest.mutate(values)),
    otherLanguageName: LANGUAGE_NAMES[otherLanguage],
    switchLanguage: () => changeLanguage(otherLanguage),
  };
}
