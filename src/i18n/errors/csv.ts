import { msg } from '@lingui/core/macro';
import type { csvErrorStatuses } from '@yonkoma/domain/csv/error-codes';

import type { ErrorMessages } from './common';

export const csvErrorMessages: ErrorMessages<typeof csvErrorStatuses> = {
  csv_too_large: ({ limit = '' }) =>
    msg`The file is over ${limit} MB. Split it and import each part.`,
  csv_too_many_rows: ({ limit = '' }) =>
    msg`The file is over the row limit of ${limit}. Split it and import each part.`,
  csv_too_many_cells: ({ limit = '' }) =>
    msg`The file is over the cell limit of ${limit}. Delete its empty rows and columns.`,
  csv_not_utf8: () =>
    msg`This file isn’t UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8”.`,
  csv_malformed: ({ rowNumber = '' }) =>
    msg`Row ${rowNumber} has an unmatched quotation mark. Fix it and choose the file again.`,
  csv_no_posts: () =>
    msg`No posts found. The file needs a column named “Text” with posts below it.`,
  csv_date_order_required: ({ rowNumber = '', value = '' }) =>
    msg`Row ${rowNumber} has the date ${value}. Which comes first in this file?`,
};
