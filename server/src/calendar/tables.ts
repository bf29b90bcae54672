// SKELETON
export type CalendarTables = object;
