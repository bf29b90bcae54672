// SKELETON
export type CsvTables = object;
