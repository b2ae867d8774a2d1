import Bell from 'lucide-react-native/icons/bell';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';

import { MailCard } from './MailCard';
import type { Claim } from '../../../shared/api';
import { Button, Card, Notice, QueryView, Sheet } from '../../../shared/ui';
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
      {model.sheet.isOpen && (
        <Sheet
          title={t('followup.review')}
          footer={
            <Button
              label={t('followup.send')}
              isDisabled={!model.draftQuery.data}
              isPending={model.pendingChannel === 'email'}
              onPress={model.sendFollowup}
            />
          }
          onClose={model.sheet.close}
        >
          <QueryView query={model.draftQuery}>
            {draft =>
              draft && (
                <MailCard
                  subject={draft.subject}
                  addressLine={t('mail.to', { address: draft.recipient })}
                  text={draft.text}
                />
              )
            }
          </QueryView>
        </Sheet>
      )}
    </Card>
  );
}
