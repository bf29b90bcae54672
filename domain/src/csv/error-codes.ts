export const csvErrorStatuses = {
  /** `details.limit` is in megabytes. */
  csv_too_large: 413,
  /** `details.limit` is in rows. */
  csv_too_many_rows: 413,
  /** `details.limit` is in cells. */
  csv_too_many_cells: 413,
  csv_not_utf8: 415,
  /** `details.rowNumber` is the row with the unbalanced quote. */
  csv_malformed: 422,
  csv_no_posts: 422,
  /** `details.value` is a date that reads both ways, in row `details.rowNumber`. */
  csv_date_order_required: 422,
} as const;
