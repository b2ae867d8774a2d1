import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Text } from '../../../shared/ui';

/** Lets a long address wrap before its domain instead of inside it. */
const ZERO_WIDTH_SPACE = '\u200b';

export function ClaimEmailCard({ email, onCopy }: { email: string; onCopy(): void }) {
  const { t } = useTranslation('documents');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label" color="muted-foreground">
            {t('claimEmail.label')}
          </Text>
          <Text variant="secondary" color="muted-foreground">
            {t('claimEmail.hint')}
          </Text>
        </View>
        <IconButton icon={Copy} label={t('claimEmail.copy')} onPress={onCopy} />
      </View>
      <Text variant="secondaryStrong">{email.replace('@', `${ZERO_WIDTH_SPACE}@`)}</Text>
    </Card>
  );
}
