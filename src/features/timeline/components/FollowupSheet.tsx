import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MailCard } from './MailCard';
import { Button, QueryView, Sheet } from '../../../shared/ui';
import type { useFollowupCard } from '../hooks/useFollowupCard';

export function FollowupSheet({ model }: { model: ReturnType<typeof useFollowupCard> }) {
  const { t } = useTranslation('timeline');
  const footer = model.draftQuery.data && (
    <Button
      label={t('followup.send')}
      isPending={model.pendingChannel === 'email'}
      onPress={model.sendFollowup}
    />
  );
  return (
    <Sheet title={t('followup.review')} footer={footer} onClose={model.sheet.close}>
      {/* The states of `QueryView` bring their own screen margin. */}
      <View className="-mx-5 gap-3">
        <QueryView query={model.draftQuery}>
          {draft =>
            draft && (
              <View className="px-5">
                <MailCard
                  subject={draft.subject}
                  addressLine={t('mail.to', { address: draft.recipient })}
                  text={draft.text}
                />
              </View>
            )
          }
        </QueryView>
      </View>
    </Sheet>
  );
}
