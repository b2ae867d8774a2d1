import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isConnectionError } from '../../../shared/api';
import { Button, Card, Notice, Skeleton } from '../../../shared/ui';

/** `Skeleton` without the screen margin, which the section already has. */
export function SectionSkeleton() {
  return (
    <View className="-mx-5 -my-4 flex-row">
      <Skeleton />
    </View>
  );
}

interface SectionErrorProps {
  query: UseQueryResult;
  /** Shown, like `message`, unless the cause is the connection. */
  title: string;
  message: string;
}

export function SectionError({ query, title, message }: SectionErrorProps) {
  const { t } = useTranslation();
  return (
    <Card>
      {isConnectionError(query.error) ? (
        <ConnectionNotice />
      ) : (
        <Notice tone="warning" icon={TriangleAlert} title={title} message={message} />
      )}
      <Button label={t('retry')} variant="secondary" onPress={query.refetch} />
    </Card>
  );
}

export function ConnectionNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('needsConnection')}
      message={t('needsConnectionHint')}
    />
  );
}
