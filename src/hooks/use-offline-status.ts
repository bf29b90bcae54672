import { useStore } from 'zustand';

import { useClients } from '@/contexts/clients';
import type { OfflineStatus } from '@/lib/offline/offline-state';

export function useOfflineStatus<Value>(select: (status: OfflineStatus) => Value): Value {
  return useStore(useClients().offline.store, select);
}
