import { type PropsWithChildren, useEffect } from 'react';
import { AppState } from 'react-native';

import { useAsyncValue } from '@/hooks/use-async-value';
import { followAccountPreferences } from '@/store/account-preferences';
import { loadSessionStore } from '@/store/session';

import { useDeviceServices } from './device-services';
import { SessionContext } from './session';

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useDeviceServices();
  const store = useAsyncValue(() => loadSessionStore(services));
  useEffect(() => (store ? followAccountPreferences(store) : undefined), [store]);

  // Timers stop in the background, where the system can end the app without notice.
  useEffect(() => {
    if (!store) return;
    const { flush } = store.getState().unsavedInputs;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void flush();
    });
    return () => {
      subscription.remove();
      void flush();
    };
  }, [store]);

  return store && <SessionContext value={store}>{children}</SessionContext>;
}
