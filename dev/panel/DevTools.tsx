import { useMutation } from '@tanstack/react-query';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CreditControls } from './CreditControls';
import { MailList } from './MailList';
import { SampleControls } from './SampleControls';
import { TrackingControls } from './TrackingControls';
import type { Session } from '../../src/shared/api';
import { sendRequest } from '../../src/shared/api/httpClient';
import { useDisclosure } from '../../src/shared/hooks/useDisclosure';
import { useSession } from '../../src/shared/session';
import { Sheet, Text } from '../../src/shared/ui';

/** The demo sign-in and the dev panel, over every screen of a debug build. */
export function DevTools() {
  const { userId, startSession } = useSession();
  const insets = useSafeAreaInsets();
  const panel = useDisclosure();
  const demoSignIn = useMutation({
    mutationFn: () => sendRequest<Session>({ method: 'POST', url: '/dev/sessions', data: {} }),
    onSuccess: ({ token, user }) => startSession({ token, userId: user.id }),
  });

  return (
    <View className="absolute flex-row items-start gap-2 self-center" style={{ top: insets.top }}>
      {!userId && <DevButton label="Use the demo account" onPress={() => demoSignIn.mutate()} />}
      <DevButton label="Dev" onPress={panel.open} />
      {panel.isOpen && (
        <Sheet title="Dev panel" onClose={panel.close}>
          {userId && (
            <>
              <SampleControls />
              <TrackingControls />
              <CreditControls />
            </>
          )}
          <MailList />
        </Sheet>
      )}
    </View>
  );
}

function DevButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-11 min-w-11 active:opacity-70">
      <View className="rounded-b-input bg-warning-fill px-3">
        <Text variant="chip" color="warning">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
