import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { getErrorMessage } from '../../../shared/api';
import { Button, CardList, Sheet, showToast, Text } from '../../../shared/ui';

/** Google's terms and CC BY 4.0 require their links. */
const SOURCES = [
  {
    key: 'googleMaps',
    name: 'Google Maps',
    links: [
      { key: 'googleTerms', url: 'https://maps.google.com/help/terms_maps/' },
      { key: 'googlePrivacy', url: 'https://policies.google.com/privacy' },
    ],
  },
  {
    key: 'geoNames',
    name: 'GeoNames',
    links: [
      { key: 'geoNames', url: 'https://www.geonames.org/' },
      { key: 'creativeCommons', url: 'https://creativecommons.org/licenses/by/4.0/' },
    ],
  },
  { key: 'addressDatabase', name: 'National Address Database', links: [] },
  { key: 'typefaces', name: 'Inter, Noto Emoji', links: [] },
] as const;

export function LicensesSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('settings', { keyPrefix: 'licenses' });
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <CardList>
        {SOURCES.map(source => (
          <View key={source.key} className="items-start py-3">
            <Text variant="bodyStrong">{source.name}</Text>
            <Text variant="secondary" color="muted-foreground">
              {t(`sources.${source.key}`)}
            </Text>
            {source.links.map(({ key, url }) => (
              <Button
                key={key}
                label={t(`links.${key}`)}
                icon={ExternalLink}
                variant="link"
                className="max-w-full"
                onPress={() => openLink(url)}
              />
            ))}
          </View>
        ))}
      </CardList>
    </Sheet>
  );
}

function openLink(url: string) {
  Linking.openURL(url).catch(error => showToast('error', getErrorMessage(error)));
}
