import type { Clock } from '@yonkoma/domain/common/instants';
import type { Logger } from 'pino';

import type { Config } from './config';
import type { Database } from './database/database';
import type { OutboundFetch } from './http/outbound-fetch';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './notifications/push-sender';
import type { NetworkClients } from './publishers/network-clients';
import type { MediaStorage } from './storage/media-storage';

/** What an entry point hands to the server. A service takes the subset that it uses. */
export interface Dependencies extends NetworkClients {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  outboundFetch: OutboundFetch;
  pushSender: PushSender;
  mailer: Mailer;
  mediaStorage: MediaStorage;
}
