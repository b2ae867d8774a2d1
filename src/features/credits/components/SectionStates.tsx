import type { UseQueryResult } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, isConnectionError } from '../../../shared/api';
import { Button, Card, Notice, Skeleton } from '../../../shared/ui';

/** `Skeleton` without the screen margin, which the section already has. */
export function SectionSkeleton() {
  return (
    <View className="-mx-5 -my-4 flex-row">
      <Skeleton />
    </View>
  );
}

export function SectionError({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ErrorNotice error={query.error} />
      <Button label={t('retry')} variant="secondary" onPress={query.refetch} />
    </Card>
  );
}

function ErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation(['credits', 'common']);
  if (isConnectionError(error)) {
    return <ConnectionNotice />;
  }
  // An error that is not the server's comes from the store.
  const content = isAxiosError(error)
    ? { title: t('common:loadFailed'), message: getErrorMessage(error) }
    : { title: t('packs.unavailable.title'), message: t('packs.unavailable.message') };
  return <Notice tone="warning" icon={TriangleAlert} {...content} />;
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
