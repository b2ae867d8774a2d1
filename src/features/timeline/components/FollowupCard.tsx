import Bell from 'lucide-react-native/icons/bell';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';

import { FollowupSheet } from './FollowupSheet';
import type { Claim } from '../../../shared/api';
import { Button, Card, Notice } from '../../../shared/ui';
import { useFollowupCard } from '../hooks/useFollowupCard';

export function FollowupCard({ claim }: { claim: Claim }) {
  const { t } = useTranslation('timeline');
  const model = useFollowupCard(claim.id);
  return (
    <Card>
      <Notice
        tone="warning"
        icon={Bell}
        title={t('followup.title')}
        message={t(model.canEmail ? 'followup.message' : 'followup.portalMessage')}
      />
      {model.canEmail && (
        <Button label={t('followup.prepare')} icon={Reply} onPress={model.sheet.open} />
      )}
      <Button
        label={t('followup.external')}
        variant="secondary"
        isPending={model.pendingChannel === 'external'}
        onPress={model.recordExternalFollowup}
      />
      {model.sheet.isOpen && <FollowupSheet model={model} />}
    </Card>
  );
}
