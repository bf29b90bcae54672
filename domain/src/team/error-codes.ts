export const teamErrorStatuses = {} as const;
