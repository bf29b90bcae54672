// SKELETON
export type SlotTables = object;
