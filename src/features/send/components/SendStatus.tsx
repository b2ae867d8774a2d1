import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RevisionList } from './RevisionList';
import type { Revision } from '../../../shared/api';
import { formatDate } from '../../../shared/format';
import { Badge, Button, IconTile, ScreenBody, ScreenFooter, Text } from '../../../shared/ui';
import type { SendStage } from '../domain/sendStage';
import type { SendScreenModel } from '../hooks/useSendScreen';

const STAGES = {
  sending: { icon: Send, tone: 'info', nextTab: 'Timeline' },
  sent: { icon: CircleCheck, tone: 'success', nextTab: 'Timeline' },
  granted: { icon: MailCheck, tone: 'success', nextTab: 'Timeline' },
  closed: { icon: Archive, tone: 'neutral', nextTab: 'Timeline' },
  empty: { icon: ListPlus, tone: 'info', nextTab: 'Counter' },
} as const;

interface SendStatusProps {
  model: SendScreenModel;
  stage: Exclude<SendStage, 'ready'>;
  revisions: Revision[];
}

/** Replaces the form while there is nothing to send. */
export function SendStatus({ model, stage, revisions }: SendStatusProps) {
  const { t } = useTranslation('send');
  const { icon, tone, nextTab } = STAGES[stage];
  const recipient = revisions.at(0)?.recipient;
  const textKey = stage === 'sent' && !recipient ? 'markedSent' : stage;
  const reminderAt = model.claim.next_reminder_at;
  return (
    <>
      <ScreenBody onRefresh={model.refreshClaim}>
        <View aria-live="polite" className="grow items-center justify-center gap-3 px-3 py-4">
          <IconTile icon={icon} tone={tone} isLarge />
          <Text role="heading" variant="heading" className="text-center">
            {t(`status.${textKey}.title`)}
          </Text>
          <Text color="muted-foreground" className="max-w-full text-center">
            {t(`status.${textKey}.message`, { recipient })}
          </Text>
          {stage === 'sent' && reminderAt !== null && (
            <Badge icon={Bell} label={t('reminderOn', { date: formatDate(reminderAt) })} />
          )}
        </View>
        <RevisionList revisions={revisions} onView={model.showRevision} />
        {stage === 'sent' && (
          <Button label={t('sendAgain')} variant="link" onPress={model.startResending} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t(`showTab.${nextTab}`)}
          variant={stage === 'sending' ? 'secondary' : 'primary'}
          onPress={() => model.showTab(nextTab)}
        />
      </ScreenFooter>
    </>
  );
}
