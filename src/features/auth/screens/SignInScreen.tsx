import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EMAIL_INPUT_PROPS, FormTextField } from '../../../shared/forms';
import { Button, Screen, ScreenBody, Text } from '../../../shared/ui';
import { Logo } from '../components/Logo';
import { useSignInScreen } from '../hooks/useSignInScreen';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const model = useSignInScreen();
  return (
    <Screen>
      <ScreenBody>
        <View className="max-h-14 grow" />
        <Logo />
        <Text role="heading" variant="screenTitle" className="mt-4">
          {t('headline')}
        </Text>
        <Text color="muted-foreground" className="mb-5">
          {t('introduction')}
        </Text>
        <FormTextField
          control={model.control}
          name="email"
          label={t('emailLabel')}
          placeholder={t('emailPlaceholder')}
          icon={Mail}
          {...EMAIL_INPUT_PROPS}
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={() => model.submitEmail()}
        />
        <Button
          label={t('requestCode')}
          isPending={model.isSubmitting}
          onPress={model.submitEmail}
        />
        <Text variant="secondary" color="muted-foreground" className="text-center">
          {t('noPassword')}
        </Text>
        <Button
          label={model.otherLanguageName}
          icon={Languages}
          variant="link"
          className="mt-auto"
          onPress={model.switchLanguage}
        />
      </ScreenBody>
    </Screen>
  );
}
