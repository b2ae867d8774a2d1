import { useTranslation } from 'react-i18next';

import { DiscardGuard, FormTextField } from '../../../shared/forms';
import {
  BackHeader,
  Button,
  QueryView,
  Screen,
  ScreenBody,
  ScreenFooter,
  Text,
} from '../../../shared/ui';
import { LogoCard } from '../components/LogoCard';
import { useCompanyDetailsScreen } from '../hooks/useCompanyDetailsScreen';

export function CompanyDetailsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const model = useCompanyDetailsScreen();
  return (
    <Screen>
      <BackHeader title={t('company.title')} />
      <QueryView query={model.accountQuery}>
        {user => (
          <>
            <ScreenBody>
              <Text color="muted-foreground">{t('company.explanation')}</Text>
              <FormTextField
                control={model.control}
                name="company_name"
                label={t('company.name')}
                autoCapitalize="words"
                autoCorrect={false}
                textContentType="organizationName"
              />
              <FormTextField
                control={model.control}
                name="company_phone"
                label={t('company.phone')}
                placeholder={t('common:optional')}
                inputMode="tel"
                autoComplete="tel"
              />
              <FormTextField
                control={model.control}
                name="license_number"
                label={t('company.license')}
                placeholder={t('common:optional')}
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <LogoCard user={user} editor={model.logoEditor} />
            </ScreenBody>
            <ScreenFooter>
              <Button
                label={t('common:save')}
                isPending={model.isSaving}
                onPress={model.saveCompany}
              />
            </ScreenFooter>
          </>
        )}
      </QueryView>
      <DiscardGuard hasUnsavedInput={model.hasUnsavedInput} />
    </Screen>
  );
}
