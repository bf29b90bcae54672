import type { Destination } from '@yonkoma/domain/connections/schemas';

import {
  AddConnectionScreen,
  ConnectDestinationScreen,
} from '@/screens/connections/add-connection-screen';
import { ConnectionDetailScreen } from '@/screens/connections/connection-detail-screen';
import { ConnectionsScreen } from '@/screens/connections/connections-screen';

import type { RouteTable } from '../route-table';

export type ConnectionParamList = {
  Connections: undefined;
  /** With `connectionId`, reconnects that connection. */
  AddConnection: { connectionId: string } | undefined;
  ConnectDestination: { destination: Destination };
  ConnectionDetail: { connectionId: string };
};

export const connectionRoutes: RouteTable<ConnectionParamList> = {
  Connections: { component: ConnectionsScreen },
  AddConnection: { component: AddConnectionScreen },
  ConnectDestination: { component: ConnectDestinationScreen },
  ConnectionDetail: { component: ConnectionDetailScreen },
};
