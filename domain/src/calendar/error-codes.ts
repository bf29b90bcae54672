export const calendarErrorStatuses = {} as const;
