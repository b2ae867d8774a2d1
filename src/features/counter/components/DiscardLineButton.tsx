import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { CounterLine } from '../../../shared/api';
import { Button, ConfirmSheet } from '../../../shared/ui';
import { useLineDiscard } from '../hooks/useLineDiscard';

const BUTTON_PROPS = {
  delete: { icon: Trash, variant: 'destructive' },
  reset: { icon: RotateCcw, variant: 'secondary' },
} as const;

interface DiscardLineButtonProps {
  claimId: string;
  line: CounterLine;
  onDiscarded(): void;
}

export function DiscardLineButton({ claimId, line, onDiscarded }: DiscardLineButtonProps) {
  const { t } = useTranslation('counter');
  const { action, confirmation, isPending, discardLine } = useLineDiscard(
    claimId,
    line,
    onDiscarded,
  );
  return (
    <>
      <Button {...BUTTON_PROPS[action]} label={t(`${action}.action`)} onPress={confirmation.open} />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t(`${action}.title`)}
          message={t(`${action}.message`)}
          confirmLabel={t(`${action}.confirm`)}
          isDestructive
          isPending={isPending}
          onConfirm={discardLine}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
