import { createRecordStore, type KeyValueStorage } from '../storage/record-store';

export function getCachePrefix(userId: string): string {
  return `account/${userId}/cache/`;
}

export function getOutboxPrefix(userId: string): string {
  return `account/${userId}/outbox/`;
}

export function deleteCache(storage: KeyValueStorage, userId: string): Promise<void> {
  return createRecordStore(storage, getCachePrefix(userId)).clear();
}

export function deleteOutbox(storage: KeyValueStorage, userId: string): Promise<void> {
  return createRecordStore(storage, getOutboxPrefix(userId)).clear();
}
