import type { Version } from '@yonkoma/domain/versions/schemas';
import type { NewApproval, NewSnapshot } from '@yonkoma/domain/versions/transition';
import type { Generated } from 'kysely';

export interface VersionTables {
  versions: Version;
  approvals: NewApproval & { id: Generated<string> };
  snapshots: NewSnapshot & { id: Generated<string> };
}
