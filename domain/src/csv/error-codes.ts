export const csvErrorStatuses = {} as const;
