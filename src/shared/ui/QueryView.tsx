import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, isConnectionError } from '../api';
import { formatTimeOrDate } from '../format';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Skeleton } from './Skeleton';
import { Text } from './Text';
import { useIsOnline } from '../hooks/useIsOnline';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's loading, error and offline states, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const isOnline = useIsOnline();
  if (query.data === undefined) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton />
    );
  }
  return (
    <>
      {(!isOnline || isConnectionError(query.error)) && (
        <OfflineBanner updatedAt={query.dataUpdatedAt} />
      )}
      {children(query.data)}
    </>
  );
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const content = isConnectionError(error)
    ? { icon: WifiOff, title: t('needsConnection'), message: t('needsConnectionHint') }
    : { icon: TriangleAlert, title: t('loadFailed'), message: getErrorMessage(error) };
  return (
    <EmptyState tone="warning" {...content}>
      <Button label={t('retry')} className="min-w-36" onPress={onRetry} />
    </EmptyState>
  );
}

function OfflineBanner({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="status"
      className="flex-row items-center gap-2 bg-warning-fill px-5 py-2"
    >
      <Icon icon={WifiOff} color="warning" size={18} />
      <Text variant="secondaryStrong" color="warning" className="flex-1">
        {t('offlineBanner', { time: formatTimeOrDate(updatedAt) })}
      </Text>
    </View>
  );
}
