import { type Connection, getDestination } from '@yonkoma/domain/connections/schemas';

import { getDestinationName } from '@/i18n/labels';

/** The network's name, or the connection's own where the network is the owner's choice. */
export function getConnectionTitle(connection: Connection): string {
  const destination = getDestination(connection);
  return destination === 'custom' ? connection.displayName : getDestinationName(destination);
}
