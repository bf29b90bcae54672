import { useStore } from 'zustand';

import { useClients } from '@/contexts/clients';

/** False while a signed-in account cannot reach the server. Always true in the demo. */
export function useIsOnline(): boolean {
  return useStore(useClients().offline.store, (state) => state.isOnline);
}
