import MapPin from 'lucide-react-native/icons/map-pin';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { splitAddress } from '../../../shared/format';
import { DiscardGuard, FormTextField } from '../../../shared/forms';
import {
  BackHeader,
  Button,
  CardList,
  ListRow,
  Notice,
  Screen,
  ScreenBody,
  ScreenFooter,
  SectionLabel,
} from '../../../shared/ui';
import { ClientFields } from '../../claims';
import { useNewClaimScreen } from '../hooks/useNewClaimScreen';

export function NewClaimScreen() {
  const { t } = useTranslation(['newClaim', 'claims']);
  const model = useNewClaimScreen();
  return (
    <Screen>
      <BackHeader title={t('claims:newClaim')} />
      <ScreenBody>
        <FormTextField
          control={model.form.control}
          name="address"
          label={t('claims:fields.address')}
          placeholder={t('addressPlaceholder')}
          icon={MapPin}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
        />
        {model.hasLookupFailed && (
          <Notice
            tone="warning"
            title={t('lookupFailed.title')}
            message={t('lookupFailed.message')}
          />
        )}
        {model.suggestions.length > 0 && (
          <CardList>
            {model.suggestions.map(suggestion => {
              const { street, locality } = splitAddress(suggestion.address);
              return (
                <ListRow
                  key={suggestion.address}
                  icon={MapPin}
                  title={street}
                  subtitle={locality}
                  onPress={() => model.selectSuggestion(suggestion)}
                />
              );
            })}
          </CardList>
        )}
        <SectionLabel label={t('clientSection')} />
        <FormProvider {...model.form}>
          <ClientFields />
        </FormProvider>
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('continue')} onPress={model.submitForm} />
      </ScreenFooter>
      <DiscardGuard hasUnsavedInput={model.hasUnsavedInput} />
    </Screen>
  );
}
