import type { PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, type AppServices } from '../shared/services';
import { SessionProvider } from '../shared/session';
import { ThemeRoot } from '../shared/theme/ThemeRoot';
import { useTheme } from '../shared/theme/useTheme';
import { ToastHost } from '../shared/ui';
import { useBootstrap } from './bootstrap/useBootstrap';
import { RootNavigator } from './navigation/RootNavigator';
import { OfflineProvider } from './providers/OfflineProvider';
import { QueryProvider } from './providers/QueryProvider';

/** `children` render over the screens, inside the providers. */
export function App({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  const { colors, isDark } = useTheme();
  const bootstrap = useBootstrap(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ThemeRoot>
          {bootstrap && (
            <ServicesContext value={services}>
              <SessionProvider initialSession={bootstrap.session}>
                <QueryProvider>
                  <OfflineProvider>
                    <RootNavigator />
                  </OfflineProvider>
                  {children}
                </QueryProvider>
              </SessionProvider>
            </ServicesContext>
          )}
          <ToastHost />
        </ThemeRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
