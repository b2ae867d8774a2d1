import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text } from '../../../shared/ui';

/** Takes the place of the documents in a claim that has none. */
export function Introduction() {
  const { t } = useTranslation('documents');
  return (
    <View className="items-center gap-2 px-3 py-3">
      <IconTile icon={ScanText} isLarge />
      <Text role="heading" variant="heading" className="pt-2 text-center">
        {t('intro.title')}
      </Text>
      <Text color="muted-foreground" className="text-center">
        {t('intro.message')}
      </Text>
    </View>
  );
}
