import type { User } from '@yonkoma/domain/accounts/schemas';
import type { Role } from '@yonkoma/domain/common/permissions';

import { loadSessionStore } from '@/store/session';

import type { FakeDeviceServices } from '../fakes/fake-device-services';

export type SignedInUser = Pick<User, 'id' | 'email' | 'displayName'> &
  Partial<User> & { token: string };

/** Leaves `services` as a phone on which the demo is open. */
export async function storeDemoSession(services: FakeDeviceServices, role: Role = 'owner') {
  const { enterDemo, setDemoRole } = (await loadSessionStore(services)).getState();
  await enterDemo();
  await setDemoRole(role);
}

/** Leaves `services` as a phone on which `user` is signed in. */
export async function storeAccountSession(
  services: FakeDeviceServices,
  user: SignedInUser,
  workspaceId?: string,
) {
  const { id, email, displayName, token, locale = 'en', theme = 'standard' } = user;
  const { signIn } = (await loadSessionStore(services)).getState();
  await signIn({ token, user: { id, email, displayName, locale, theme } }, workspaceId);
}
