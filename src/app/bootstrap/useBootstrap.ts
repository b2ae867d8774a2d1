import { focusManager, onlineManager } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { initializeI18n } from '../../shared/i18n';
import type { AppServices, StoredSession } from '../../shared/services';

const LANGUAGE_KEY = 'language';

interface BootstrapResult {
  session: StoredSession | null;
}

/** Loads what the first screen depends on. Returns null until then. */
export function useBootstrap(services: AppServices): BootstrapResult | null {
  const [result, setResult] = useState<BootstrapResult | null>(null);

  useEffect(() => {
    onlineManager.setEventListener(services.subscribeToConnectivity);
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    restoreState(services).then(setResult);
    return () => subscription.remove();
  }, [services]);

  return result;
}

async function restoreState(services: AppServices): Promise<BootstrapResult> {
  const deviceStorage = services.openStorage('device');
  await initializeI18n((await deviceStorage.getItem(LANGUAGE_KEY)) ?? services.languageCode);
  i18next.on('languageChanged', language => deviceStorage.setItem(LANGUAGE_KEY, language));
  // The keychain cannot decrypt an entry restored from another phone. The user signs in again.
  const session = await services.keychain.loadSession().catch(() => null);
  return { session };
}
