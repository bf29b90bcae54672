// SKELETON
export type ResultTables = object;
