// SKELETON
export type NotificationTables = object;
