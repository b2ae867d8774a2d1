import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/services';
import { Button, Notice, showToast, Text } from '../../../shared/ui';
import type { SmsLink } from '../hooks/useClientRequestForm';

/** The phone cannot tell whether the text was sent, so the other ways to send it stay on offer. */
export function SmsLinkActions({ link }: { link: SmsLink }) {
  const { t } = useTranslation('documents', { keyPrefix: 'request' });
  const { sharing } = useServices();
  const status = link.hasComposer ? 'smsReady' : 'smsUnavailable';

  function copyLink() {
    sharing.copyText(link.url);
    showToast('success', t('copied'));
  }

  return (
    <>
      <Notice
        tone={link.hasComposer ? 'info' : 'warning'}
        icon={Link}
        title={t(`${status}.title`)}
        message={t(`${status}.message`)}
      />
      <Text variant="secondary" color="muted-foreground" selectable>
        {link.url}
      </Text>
      <Button
        label={t('share')}
        icon={Share}
        variant="secondary"
        onPress={() => sharing.shareText(link.text)}
      />
      <Button label={t('copy')} icon={Copy} variant="secondary" onPress={copyLink} />
    </>
  );
}
