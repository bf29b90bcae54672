// SKELETON
export type TeamTables = object;
