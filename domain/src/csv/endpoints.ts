import type { EndpointGroup } from '../common/endpoint';
import {
  exportPageSchema,
  exportQuerySchema,
  importInputSchema,
  importReportSchema,
  MAX_CSV_BYTES,
} from './schemas';

export const csvEndpoints = {
  importPosts: {
    method: 'POST',
    path: '/workspaces/:id/imports',
    summary: 'Create drafts from a CSV file, or preview them; repeating it adds nothing',
    access: 'edit',
    // JSON escapes each quote, tab and line break of the file as two bytes.
    maxBodyBytes: 2 * MAX_CSV_BYTES,
    body: importInputSchema,
    response: importReportSchema,
  },
  exportPosts: {
    method: 'GET',
    path: '/workspaces/:id/export',
    summary: 'Read versions and their metrics as CSV, up to 1,000 rows a page, oldest first',
    access: 'read',
    query: exportQuerySchema,
    response: exportPageSchema,
  },
} as const satisfies EndpointGroup;
