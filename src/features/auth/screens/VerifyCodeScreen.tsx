import { useTranslation } from 'react-i18next';

import { BackHeader, Button, Screen, ScreenBody, Text, TextField } from '../../../shared/ui';
import { useVerifyCodeScreen } from '../hooks/useVerifyCodeScreen';

export function VerifyCodeScreen() {
  const { t } = useTranslation('auth');
  const model = useVerifyCodeScreen();
  return (
    <Screen>
      <BackHeader title={t('signIn')} />
      <ScreenBody>
        <Text role="heading" variant="screenTitle">
          {t('checkEmail')}
        </Text>
        <Text color="muted-foreground" className="mb-3">
          {t('codeSent', { email: model.email })}
        </Text>
        <TextField
          label={t('codeLabel')}
          placeholder="––––––"
          value={model.code}
          error={model.error}
          onChangeText={model.changeCode}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          className="text-center !text-[28px] font-bold tracking-[10px]"
        />
        <Button
          label={t('signIn')}
          isDisabled={!model.isCodeComplete}
          isPending={model.isSubmitting}
          onPress={model.submitCode}
        />
        <Button
          label={t('resendCode')}
          variant="link"
          isPending={model.isResending}
          onPress={model.resendCode}
        />
      </ScreenBody>
    </Screen>
  );
}
