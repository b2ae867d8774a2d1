import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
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
  sending: { icon: Send, tone: 'info', action: 'showTimeline' },
  sent: { icon: CircleCheck, tone: 'success', action: 'showTimeline' },
  granted: { icon: MailCheck, tone: 'success', action: 'showTimeline' },
  closed: { icon: Archive, tone: 'neutral', action: 'showTimeline' },
  empty: { icon: ListPlus, tone: 'info', action: 'showCounter' },
  estimateMissing: { icon: FileUp, tone: 'warning', action: 'addEstimate' },
  estimateUnconfirmed: { icon: ListChecks, tone: 'warning', action: 'checkLines' },
} as const;

interface SendStatusProps {
  model: SendScreenModel;
  stage: Exclude<SendStage, 'ready'>;
  revisions: Revision[];
}

/** Replaces the form while there is nothing to send. */
export function SendStatus({ model, stage, revisions }: SendStatusProps) {
  const { t } = useTranslation('send');
  const { icon, tone, action } = STAGES[stage];
  const actionHandlers = {
    showTimeline: () => model.showTab('Timeline'),
    showCounter: () => model.showTab('Counter'),
    addEstimate: model.showEstimate,
    checkLines: model.showEstimate,
  };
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
          {textKey === 'markedSent' && (
            <Button
              label={t('claimEmail.copy')}
              icon={Copy}
              variant="secondary"
              className="max-w-full"
              onPress={model.copyClaimEmail}
            />
          )}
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
          label={t(`actions.${action}`)}
          variant={stage === 'sending' ? 'secondary' : 'primary'}
          onPress={actionHandlers[action]}
        />
      </ScreenFooter>
    </>
  );
}
