import type { Instant } from '@yonkoma/domain/common/instants';
import type { Version } from '@yonkoma/domain/versions/schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/platform/device-services';

import type { ResourceName } from '../api/workspace-client';
import type { OutboxEntry } from './outbox-entry';

export interface OfflineStatus {
  isOnline: boolean;
  /** When the server last answered; read while offline. */
  lastSyncedAt: Instant | null;
  /** Pending and rejected changes, oldest first. */
  entries: OutboxEntry[];
  /** Stored demo records or unsent changes that could not be read. */
  unreadableRecordCount: number;
  isStorageFull: boolean;
  /** The version whose newer server copy won over an edit, until the user has been told. */
  conflictedVersion: Version | null;
}

/** What screens have read may be out of date: one resource, or all when it is null. */
export type StaleListener = (resource: ResourceName | null) => void;

/** What screens know about the connection and the outbox, and what they can do about it. */
export interface OfflineState {
  store: StoreApi<OfflineStatus>;
  subscribeToStale: (listener: StaleListener) => Unsubscribe;
  /** Checks the connection and sends what is pending. */
  synchronize: () => Promise<void>;
  retryEntry: (sequence: number) => Promise<void>;
  discardEntry: (sequence: number) => Promise<void>;
}

export function createOfflineStore(status: Partial<OfflineStatus>): StoreApi<OfflineStatus> {
  return createStore<OfflineStatus>(() => ({
    isOnline: true,
    lastSyncedAt: null,
    entries: [],
    unreadableRecordCount: 0,
    isStorageFull: false,
    conflictedVersion: null,
    ...status,
  }));
}

/** The state of the demo and of a signed-out app, which have no outbox. */
export function createLocalOfflineState(unreadableRecordCount: number): OfflineState {
  const doNothing = () => Promise.resolve();
  return {
    store: createOfflineStore({ unreadableRecordCount }),
    subscribeToStale: () => () => undefined,
    synchronize: doNothing,
    retryEntry: doNothing,
    discardEntry: doNothing,
  };
}
