/** Errors block submitting, scheduling and retrying. Warnings do not. */
const SEVERITY_BY_CODE = {
  text_empty: 'error',
  text_too_short: 'error',
  text_too_long: 'error',
  text_too_many_bytes: 'error',
  angle_brackets: 'error',
  title_too_short: 'error',
  title_too_long: 'error',
  too_many_mentions: 'error',
  too_many_links: 'error',
  too_many_hashtags: 'warning',
  links_inert: 'warning',
  asset_missing: 'error',
  asset_expired: 'error',
  asset_expiring: 'warning',
  link_broken: 'warning',
  page_link: 'warning',
  media_unsupported: 'error',
  media_required: 'error',
  video_only: 'error',
  video_not_alone: 'error',
  too_many_assets: 'error',
  video_type_unsupported: 'error',
  video_too_large: 'error',
  video_too_long: 'error',
  video_resolution_too_high: 'error',
  alt_text_too_long: 'error',
  alt_text_missing: 'warning',
  // Not an error: the job of an inactive connection fails with "Reconnect required" and alerts.
  connection_inactive: 'warning',
} as const;

export type FindingCode = keyof typeof SEVERITY_BY_CODE;

export interface Finding {
  code: FindingCode;
  severity: 'error' | 'warning';
  /** The limit that the content breaks, where there is one. */
  limit: number | null;
  /** The attachments that the finding is about. */
  assetIds: string[];
}

export function isFindingCode(value: unknown): value is FindingCode {
  return typeof value === 'string' && Object.hasOwn(SEVERITY_BY_CODE, value);
}

export function createFinding(
  code: FindingCode,
  { limit = null, assetIds = [] }: Partial<Pick<Finding, 'limit' | 'assetIds'>> = {},
): Finding {
  return { code, severity: SEVERITY_BY_CODE[code], limit, assetIds };
}
