import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { LinkSource } from './device-services';

/** Android also delivers the redirect of an authorization as an ordinary link. */
const authRedirectUrls = new Set<string>();

export async function openAuthSession(url: string, redirectUrl: string): Promise<string | null> {
  authRedirectUrls.add(redirectUrl);
  const result = await openAuthSessionAsync(url, redirectUrl);
  return result.type === 'success' ? result.url : null;
}

export const links: LinkSource = {
  subscribe(listener) {
    function reportUrl(url: string | null): void {
      if (url && ![...authRedirectUrls].some((prefix) => url.startsWith(prefix))) listener(url);
    }
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the same tap would open its link again at the next subscription.
      Notifications.clearLastNotificationResponse();
      const link = response.notification.request.content.data?.link;
      if (typeof link === 'string') listener(link);
    }
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => reportUrl(url)),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    // Whatever launched the app came before these listeners.
    void Linking.getInitialURL().then(reportUrl);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
