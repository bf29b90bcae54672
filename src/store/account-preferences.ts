import type { SessionStore } from './session';
import { useSettingsStore } from './settings';

/**
 * Applies the account's theme and language at sign-in and whenever the server reports a change.
 * A choice that could not be saved to the account therefore lasts on this phone.
 */
export function followAccountPreferences(sessionStore: SessionStore): () => void {
  return sessionStore.subscribe(({ user }, { user: previousUser }) => {
    if (!user) return;
    const { setTheme, setLocale } = useSettingsStore.getState();
    const isNewAccount = user.id !== previousUser?.id;
    if (isNewAccount || user.theme !== previousUser.theme) setTheme(user.theme);
    if (isNewAccount || user.locale !== previousUser.locale) setLocale(user.locale);
  });
}
