import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, requestCode, verifyCode } from '../../../shared/api';
import { useRouteParams } from '../../../shared/navigation';
import { useSession } from '../../../shared/session';
import { showToast } from '../../../shared/ui';

const CODE_LENGTH = 6;

export function useVerifyCodeScreen() {
  const { t } = useTranslation('auth');
  const { email } = useRouteParams<'VerifyCode'>();
  const { startSession } = useSession();
  const [code, setCode] = useState('');

  const verification = useMutation({
    async mutationFn(typedCode: string) {
      const { token, user } = await verifyCode({ email, code: typedCode });
      await startSession({ token, userId: user.id });
    },
    meta: { hasInlineError: true },
  });
  const codeRequest = useMutation({
    mutationFn: () => requestCode({ email }),
    onSuccess() {
      setCode('');
      verification.reset();
      showToast('success', t('codeResent'));
    },
  });

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) {
      return;
    }
    setCode(digits);
    if (digits.length === CODE_LENGTH) {
      verification.mutate(digits);
    } else {
      verification.reset();
    }
  }

  return {
    email,
    code,
    changeCode,
    error: verification.isError ? getErrorMessage(verification.error) : undefined,
    isCodeComplete: code.length === CODE_LENGTH,
    isSubmitting: verification.isPending,
    submitCode: () => verification.mutate(code),
    isResending: codeRequest.isPending,
    resendCode: () => codeRequest.mutate(),
  };
}
