import { workspaceApi } from '@yonkoma/domain/api';
import type { EndpointGroup } from '@yonkoma/domain/common/endpoint';
import { SECOND_MS } from '@yonkoma/domain/common/instants';

import type { DeviceServices, Unsubscribe } from '@/platform/device-services';

import { type ApiOptions, createApiClient } from '../api/create-api-client';
import { createHttpMediaClient } from '../api/media-client';
import type { WorkspaceClient } from '../api/workspace-client';
import { createRecordStore } from '../storage/record-store';
import { getCachePrefix, getOutboxPrefix } from './account-storage';
import { createCachedClient } from './cached-client';
import { createOfflineClient } from './offline-client';
import { createOfflineStore, type OfflineState, type StaleListener } from './offline-state';
import { Outbox } from './outbox';
import { openResponseCache } from './response-cache';
import { sendChange } from './send-change';

export interface AccountRuntimeOptions {
  userId: string;
  /** `getToken` must return null once this account is no longer the one signed in. */
  api: ApiOptions & Required<Pick<ApiOptions, 'getToken'>>;
  services: Pick<DeviceServices, 'storage' | 'clock' | 'network' | 'uploadFile'>;
  createId: () => string;
  updateReplyTimeoutMs?: number;
}

export interface AccountRuntime {
  workspaceClient: WorkspaceClient;
  offline: OfflineState;
  /** For further clients, whose requests then count towards the online state. */
  apiOptions: ApiOptions;
  /** Follows the network and sends the outbox until the returned function is called. */
  start: () => Unsubscribe;
}

const SYNCHRONIZE_INTERVAL_MS = 5 * SECOND_MS;
const UPDATE_REPLY_TIMEOUT_MS = 2 * SECOND_MS;

const healthEndpoints = {
  check: { method: 'GET', path: '/health', summary: 'Check the server', access: 'public' },
} as const satisfies EndpointGroup;

/** One account's connection to the server, with its cache and outbox loaded from storage. */
export async function openAccountRuntime(options: AccountRuntimeOptions): Promise<AccountRuntime> {
  const { userId, api, services, createId } = options;
  const { storage, clock } = services;
  const store = createOfflineStore({});
  const listeners = new Set<StaleListener>();
  const reportStale: StaleListener = (resource) =>
    listeners.forEach((listener) => listener(resource));
  const isActive = () => api.getToken() !== null;
  const isOnline = () => store.getState().isOnline;
  let isDeviceConnected = true;
  let isSynchronizing = false;

  function setReachable(isReachable: boolean): void {
    const wasOnline = isOnline();
    store.setState({ isOnline: isReachable && isDeviceConnected });
    if (isReachable) store.setState({ lastSyncedAt: clock.now() });
    if (wasOnline || !isOnline()) return;
    void outbox.flush().then(() => reportStale(null));
  }

  const apiOptions = { ...api, onRequestSettled: setReachable };
  const httpClient = createApiClient(workspaceApi, apiOptions);
  const { health } = createApiClient({ health: healthEndpoints }, apiOptions);

  const cache = await openResponseCache({
    recordStore: createRecordStore(storage, getCachePrefix(userId)),
    clock,
    isActive,
    onWriteSettled: (isStored) => store.setState({ isStorageFull: !isStored }),
  });
  const outbox = await Outbox.open({
    recordStore: createRecordStore(storage, getOutboxPrefix(userId)),
    send: (change) => sendChange(httpClient, cache, change),
    canSend: () => isOnline() && isActive(),
    updateReplyTimeoutMs: options.updateReplyTimeoutMs ?? UPDATE_REPLY_TIMEOUT_MS,
    onStale: () => reportStale(null),
    onConflict: (conflictedVersion) => store.setState({ conflictedVersion }),
    onEntriesChange: (entries) => store.setState({ entries }),
  });
  store.setState({
    entries: outbox.listUnsent(),
    unreadableRecordCount: outbox.unreadableEntryCount,
    lastSyncedAt: cache.getLastSavedAt(),
  });

  async function synchronize(): Promise<void> {
    // `setReachable` receives the outcome of the check.
    if (isDeviceConnected && !isOnline()) await health.check({}).catch(() => undefined);
    await outbox.flush();
  }

  async function synchronizeUnlessBusy(): Promise<void> {
    if (isSynchronizing) return;
    isSynchronizing = true;
    await synchronize();
    isSynchronizing = false;
  }

  function start(): Unsubscribe {
    const timer = setInterval(() => void synchronizeUnlessBusy(), SYNCHRONIZE_INTERVAL_MS);
    const unsubscribe = services.network.subscribe((isConnected) => {
      isDeviceConnected = isConnected;
      if (isConnected) void synchronize();
      else setReachable(false);
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  const cachedClient = createCachedClient({
    httpClient,
    cache,
    isOnline,
    onStale: reportStale,
  });

  return {
    workspaceClient: {
      ...createOfflineClient(cachedClient, {
        userId,
        clock,
        createId,
        cache,
        outbox,
        lastReadVersions: new Map(),
      }),
      media: createHttpMediaClient(apiOptions, services.uploadFile),
    },
    offline: {
      store,
      synchronize,
      subscribeToStale(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      retryEntry: (sequence) => outbox.retry(sequence),
      discardEntry: (sequence) => outbox.discard(sequence),
    },
    apiOptions,
    start,
  };
}
