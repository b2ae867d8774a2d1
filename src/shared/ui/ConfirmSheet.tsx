import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isPending,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text color="muted-foreground">{message}</Text>
    </Sheet>
  );
}
