import { DomainError } from '@yonkoma/domain/common/errors';

/** A create whose `id` exists is a replay only if that row has the same parent. */
export function requireReplay(id: string, hasSameParent: boolean): void {
  if (!hasSameParent)
    throw new DomainError('id_conflict', `id belongs to another record (id=${id})`);
}
