import { useOfflineStatus } from './use-offline-status';

/** False while a signed-in account cannot reach the server. Always true in the demo. */
export function useIsOnline(): boolean {
  return useOfflineStatus((status) => status.isOnline);
}
