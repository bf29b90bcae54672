import type { Session, User } from '@yonkoma/domain/accounts/schemas';
import type { Role } from '@yonkoma/domain/common/permissions';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteDemoRecords } from '@/lib/demo/database';
import { DEMO_USER_IDS, DEMO_WORKSPACE_ID } from '@/lib/demo/members';
import { deleteCache, deleteOutbox } from '@/lib/offline/account-storage';
import { createSerialQueue } from '@/lib/serial-queue';
import { createRecordStore, ignoreStorageWriteError } from '@/lib/storage/record-store';
import { openUnsavedInputStore, type UnsavedInputStore } from '@/lib/storage/unsaved-input-store';
import type { DeviceServices } from '@/platform/device-services';

/** At most one of `user` and `demoRole` is set. */
interface Identity {
  user: User | null;
  demoRole: Role | null;
  workspaceId: string | null;
}

export interface SessionState extends Identity {
  token: string | null;
  /** True from when the server refuses the token until the app has opened Sign-in. */
  isExpired: boolean;
  unsavedInputs: UnsavedInputStore;
  enterDemo: () => Promise<void>;
  setDemoRole: (role: Role) => Promise<void>;
  leaveDemo: (options: { discardData: boolean }) => Promise<void>;
  /** Replaces the demo or another account. Their demo data and unsent edits stay on the phone. */
  signIn: (session: Session, workspaceId?: string) => Promise<void>;
  setUser: (user: User) => Promise<void>;
  selectWorkspace: (workspaceId: string | null) => Promise<void>;
  /** Deletes the account's token, cache, unsent edits and unsaved inputs from the phone. */
  signOut: () => Promise<void>;
  /** Ends the session of `token` if it is still current. Unsent edits and unsaved inputs stay. */
  expireSession: (token: string) => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

type SessionServices = Pick<
  DeviceServices,
  'storage' | 'clock' | 'tokenStore' | 'mediaFiles' | 'notifications' | 'clearImageCache'
>;

const SIGNED_OUT = { user: null, demoRole: null, workspaceId: null, token: null, isExpired: false };
const IDENTITY_KEY = 'identity';

export async function loadSessionStore(services: SessionServices): Promise<SessionStore> {
  const { storage, tokenStore } = services;
  const recordStore = createRecordStore<Identity>(storage, 'session/');
  const enqueueWrite = createSerialQueue();

  async function restoreSession(): Promise<Partial<SessionState>> {
    const identity = (await recordStore.load()).records.get(IDENTITY_KEY);
    if (identity?.user) {
      const token = await tokenStore.read();
      return token ? { ...identity, token } : { isExpired: true };
    }
    // The iOS keychain outlives an uninstall, so a token with no stored account is a leftover.
    await tokenStore.clear();
    return identity ?? {};
  }

  const [restoredState, unsavedInputs] = await Promise.all([
    restoreSession(),
    openUnsavedInputStore(storage, services.clock),
  ]);

  return createStore<SessionState>((set, get) => {
    /** With full storage the change lasts until a restart, so that the user can still navigate. */
    function update(changes: Partial<SessionState>): Promise<void> {
      set(changes);
      const { user, demoRole, workspaceId } = get();
      return enqueueWrite(() =>
        recordStore.write([[IDENTITY_KEY, { user, demoRole, workspaceId }]]),
      ).catch(ignoreStorageWriteError);
    }

    async function deleteAccountCopies(user: User): Promise<void> {
      await deleteCache(storage, user.id);
      await services.clearImageCache();
    }

    return {
      ...SIGNED_OUT,
      ...restoredState,
      unsavedInputs,
      enterDemo: () => update({ ...SIGNED_OUT, demoRole: 'owner', workspaceId: DEMO_WORKSPACE_ID }),
      setDemoRole: (demoRole) => update({ demoRole }),
      async leaveDemo({ discardData }) {
        await update(SIGNED_OUT);
        await services.notifications.replaceReminders([]);
        if (!discardData) return;
        await deleteDemoRecords(storage);
        await Promise.all(Object.values(DEMO_USER_IDS).map(unsavedInputs.deleteUserInputs));
        await services.mediaFiles.removeAll();
      },
      async signIn({ token, user }, workspaceId) {
        const previous = get();
        // If the app stops between the writes, the new token must not pair with the old account.
        await enqueueWrite(() => recordStore.remove([IDENTITY_KEY]));
        await tokenStore.write(token);
        await update({ ...SIGNED_OUT, token, user, workspaceId: workspaceId ?? null });
        if (previous.demoRole) await services.notifications.replaceReminders([]);
        if (previous.user && previous.user.id !== user.id) await deleteAccountCopies(previous.user);
      },
      async setUser(user) {
        if (get().user?.id === user.id) await update({ user });
      },
      selectWorkspace: (workspaceId) => update({ workspaceId }),
      async signOut() {
        const { user } = get();
        await Promise.all([update(SIGNED_OUT), tokenStore.clear()]);
        if (!user) return;
        await deleteOutbox(storage, user.id);
        await unsavedInputs.deleteUserInputs(user.id);
        await deleteAccountCopies(user);
      },
      async expireSession(token) {
        const { user, token: currentToken } = get();
        if (!user || token !== currentToken) return;
        await Promise.all([update({ ...SIGNED_OUT, isExpired: true }), tokenStore.clear()]);
        await deleteAccountCopies(user);
      },
    };
  });
}
