export const MEGABYTE = 1_048_576;

export const MAX_JSON_BODY_BYTES = MEGABYTE;
export const MAX_TEXT_LENGTH = 100_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_TITLE_LENGTH = 1_000;
export const MAX_ALT_TEXT_LENGTH = 10_000;
export const MAX_COMMENT_LENGTH = 5_000;
export const MAX_URL_LENGTH = 2_000;
export const MAX_ASSETS_PER_VERSION = 35;
export const MAX_PAGE_SIZE = 100;
export const DEFAULT_PAGE_SIZE = 50;
/** Counts for badges stop here, so that their cost does not grow with the workspace. */
export const MAX_BADGE_COUNT = 100;
