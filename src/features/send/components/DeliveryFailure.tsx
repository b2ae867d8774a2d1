import MailX from 'lucide-react-native/icons/mail-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import type { Revision } from '../../../shared/api';
import { Button, Notice, Text } from '../../../shared/ui';

interface DeliveryFailureProps {
  /** Failed or bounced. */
  revision: Revision;
  isRetrying: boolean;
  onRetry(revision: Revision): void;
}

export function DeliveryFailure({ revision, isRetrying, onRetry }: DeliveryFailureProps) {
  const { t } = useTranslation(['send', 'common']);
  const cause = revision.failure_reason ?? 'bounced';
  return (
    <>
      <Notice
        tone="destructive"
        icon={MailX}
        title={t(`failure.${cause}.title`)}
        message={t(`failure.${cause}.message`, { recipient: revision.recipient })}
      />
      {revision.failure_detail ? (
        <Text variant="secondary" color="muted-foreground" selectable>
          {t('failure.detail', { detail: revision.failure_detail })}
        </Text>
      ) : null}
      {revision.state === 'failed' && (
        <Button
          label={t('common:retry')}
          icon={RotateCw}
          variant="secondary"
          isPending={isRetrying}
          onPress={() => onRetry(revision)}
        />
      )}
    </>
  );
}
