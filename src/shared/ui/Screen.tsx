import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '../hooks/usePullToRefresh';

const MIN_FOOTER_PADDING = 12;

/** For a scroll view that holds inputs. */
export const FORM_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // The number keypads of iOS have no key that closes them.
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} as const;

/** A full-window screen, clear of the status bar and the keyboard. A claim's tabs share one. */
export function Screen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View className="flex-1" style={{ paddingTop: insets.top }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

type ScreenBodyProps = PropsWithChildren<{ onRefresh?(): Promise<unknown> }>;

/** The scrolling content, with the screen margin and the gap between cards. */
export function ScreenBody({ onRefresh, children }: ScreenBodyProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      {...FORM_SCROLL_PROPS}
      contentContainerClassName="grow gap-3 px-5 pb-10 pt-4"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}

/** Holds the screen's primary action, above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-border bg-card px-5 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_FOOTER_PADDING) }}
    >
      {children}
    </View>
  );
}
