import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';

const TOP_MARGIN = 8;
const DURATIONS_MS = { success: 2500, error: 6000 };
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** The app has one host, and so does each sheet, because a modal covers the app's. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_MARGIN} />;
}

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  return (
    <View
      aria-hidden={!isVisible}
      className="w-11/12 flex-row items-center gap-2 rounded-button bg-foreground p-3.5"
    >
      <Icon icon={type === 'error' ? CircleAlert : CircleCheck} color="background" />
      <Text variant="secondaryStrong" color="background" className="flex-1">
        {text1}
      </Text>
    </View>
  );
}
