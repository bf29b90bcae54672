import { type PropsWithChildren, useEffect } from 'react';

import { useAsyncValue } from '@/hooks/use-async-value';
import { followAccountPreferences } from '@/store/account-preferences';
import { loadSessionStore } from '@/store/session';

import { useDeviceServices } from './device-services';
import { SessionContext } from './session';

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useDeviceServices();
  const store = useAsyncValue(() => loadSessionStore(services));
  useEffect(() => (store ? followAccountPreferences(store) : undefined), [store]);
  return store && <SessionContext value={store}>{children}</SessionContext>;
}
