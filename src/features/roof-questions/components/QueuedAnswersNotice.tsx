import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import type { QueuedWrite } from '../../../shared/offline';
import { Notice } from '../../../shared/ui';

export function QueuedAnswersNotice({ write }: { write?: QueuedWrite }) {
  const { t } = useTranslation('roofQuestions');
  if (!write) {
    return null;
  }
  return write.refusalMessage ? (
    <Notice
      tone="destructive"
      icon={CircleAlert}
      title={t('refused')}
      message={write.refusalMessage}
    />
  ) : (
    <Notice tone="warning" icon={WifiOff} title={t('queued')} />
  );
}
