import { loadSessionStore } from '@/store/session';

/** Leaves `services` as a phone on which the demo is open. */
export async function storeDemoSession(services, role = 'owner') {
  const { enterDemo, setDemoRole } = (await loadSessionStore(services)).getState();
  await enterDemo();
  await setDemoRole(role);
}

/** Leaves `services` as a phone on which `user` is signed in. */
export async function storeAccountSession(services, user, workspaceId) {
  const { id, email, displayName, token, locale = 'en', theme = 'standard' } = user;
  const { signIn } = (await loadSessionStore(services)).getState();
  await signIn({ token, user: { id, email, displayName, locale, theme } }, workspaceId);
}
