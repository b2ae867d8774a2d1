import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../shared/ui';
import type { PurchaseState } from '../domain/purchaseState';

const APPEARANCES = {
  pending: { tone: 'info', icon: Clock },
  deferred: { tone: 'info', icon: Clock },
  unsent: { tone: 'warning', icon: WifiOff },
  failed: { tone: 'destructive', icon: CircleAlert },
  canceled: { tone: 'neutral', icon: Info },
} as const;

/** Renders nothing for a success, whose toast outlives the return to the claim. */
export function PurchaseNotice({ state }: { state: PurchaseState }) {
  const { t } = useTranslation('credits');
  if (state.status === 'succeeded') {
    return null;
  }
  const providerMessage = state.status === 'failed' && state.message;
  return (
    <Notice
      {...APPEARANCES[state.status]}
      title={t(`purchase.${state.status}.title`)}
      message={providerMessage || t(`purchase.${state.status}.message`)}
    />
  );
}
