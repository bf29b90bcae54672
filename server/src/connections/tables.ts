import type { Connection } from '@yonkoma/domain/connections/schemas';

export interface ConnectionTables {
  connections: Connection & { encryptedCredentials: string | null };
}
