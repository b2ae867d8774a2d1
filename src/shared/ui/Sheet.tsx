import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconButton } from './IconButton';
import { FORM_SCROLL_PROPS, ScreenFooter } from './Screen';
import { Text } from './Text';
import { ToastHost } from './toast';
import { ThemeRoot } from '../theme/ThemeRoot';

type SheetProps = PropsWithChildren<{
  title: string;
  /** The sheet's actions, which stay visible while its content scrolls. */
  footer?: ReactNode;
  /** Makes the sheet ask before it closes. */
  hasUnsavedInput?: boolean;
  /** Replaces the default question, which is about typed text. */
  discardTitle?: string;
  onClose(): void;
}>;

/**
 * A bottom sheet. It is open while mounted, so that its form starts fresh each time. A sheet that
 * opens from another must be its child: iOS cannot present one modal while it dismisses another.
 */
export function Sheet({
  title,
  footer,
  hasUnsavedInput,
  discardTitle,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = () => (hasUnsavedInput ? setIsConfirmingClose(true) : onClose());
  const actions = isConfirmingClose ? (
    <DiscardActions
      title={discardTitle ?? t('discard.title')}
      onDiscard={onClose}
      onCancel={() => setIsConfirmingClose(false)}
    />
  ) : (
    footer
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}
    >
      <ThemeRoot>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="min-h-4 grow"
            style={{ marginTop: insets.top }}
            onPress={requestClose}
          />
          <View className="shrink rounded-t-panel bg-background">
            <View className="flex-row items-center gap-2 pl-5 pr-2 pt-2">
              <Text role="heading" variant="heading" className="flex-1 py-2">
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} variant="plain" onPress={requestClose} />
            </View>
            <ScrollView {...FORM_SCROLL_PROPS} contentContainerClassName="gap-3 px-5 pb-5 pt-1">
              {children}
            </ScrollView>
            {actions ? (
              <ScreenFooter>{actions}</ScreenFooter>
            ) : (
              <View style={{ height: insets.bottom }} />
            )}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </ThemeRoot>
    </Modal>
  );
}

interface DiscardActionsProps {
  title: string;
  onDiscard(): void;
  onCancel(): void;
}

function DiscardActions({ title, onDiscard, onCancel }: DiscardActionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert" variant="bodyStrong" className="text-center">
        {title}
      </Text>
      <ButtonRow>
        <Button label={t('discard.confirm')} variant="destructive" onPress={onDiscard} />
        <Button label={t('discard.cancel')} variant="secondary" onPress={onCancel} />
      </ButtonRow>
    </>
  );
}
