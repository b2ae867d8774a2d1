import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';

import type { User } from '../../../shared/api';
import { Button, Notice, Sheet, Text } from '../../../shared/ui';

interface DeleteAccountSheetProps {
  user: User;
  isPending: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function DeleteAccountSheet({
  user,
  isPending,
  onConfirm,
  onClose,
}: DeleteAccountSheetProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const footer = (
    <>
      <Button
        label={t('confirm')}
        variant="destructive"
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button label={t('cancel')} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('title')} footer={footer} onClose={onClose}>
      {user.credit_balance > 0 && (
        <Notice
          tone="warning"
          icon={Coins}
          title={t('forfeitedCredits', { count: user.credit_balance })}
          message={t('noRefund')}
        />
      )}
      <Text color="muted-foreground">{t('message', { email: user.email })}</Text>
    </Sheet>
  );
}
