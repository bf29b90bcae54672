import type { Device, PreferenceChanges } from '@yonkoma/domain/notifications/schemas';

export interface NotificationTables {
  /** A device belongs to a session, so whatever ends the session also stops its pushes. */
  devices: Device & { sessionTokenHash: string };
  notification_preferences: { userId: string; changes: PreferenceChanges };
}
