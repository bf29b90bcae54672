// SKELETON
export type WorkerTables = object;
