import { useTranslation } from 'react-i18next';

import type { ClaimStatus } from '../../../shared/api';
import type { Tone } from '../../../shared/theme/tones';
import { Badge } from '../../../shared/ui';

const STATUS_TONES: Record<ClaimStatus, Tone> = {
  draft: 'neutral',
  analyzing: 'neutral',
  analyzed: 'neutral',
  opened: 'info',
  sent: 'info',
  awaiting_response: 'info',
  approved: 'success',
  partially_approved: 'warning',
  denied: 'destructive',
  closed: 'neutral',
};

export function StatusBadge({ status }: { status: ClaimStatus }) {
  const { t } = useTranslation('claims');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
