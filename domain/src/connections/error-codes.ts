export const connectionErrorStatuses = {} as const;
