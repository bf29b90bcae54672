export const calendarErrorStatuses = {
  /** `details.limit` is the longest range in days. */
  calendar_range_too_long: 422,
  metrics_not_editable: 409,
} as const;
