export const jobErrorStatuses = {} as const;
