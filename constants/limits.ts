export const FREE_FOLLOW_LIMIT = 10;

export const REQUEST_TIMEOUT_MS = 10_000;
export const SYNC_INTERVAL_MS = 4_000;
export const MAX_RETRY_INTERVAL_MS = 30_000;
export const CATALOG_REFRESH_INTERVAL_MS = 15 * 60_000;
export const MAX_LOOKUP_ID_COUNT = 500;
export const MAX_RECENTLY_VIEWED_COUNT = 50;

export const SEARCH_DEBOUNCE_MS = 300;
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

export const RECENT_DAY_COUNT = 30;
export const MOVED_NOTICE_DAY_COUNT = 30;

/** iOS keeps 64 pending notifications. */
export const MAX_SCHEDULED_NOTIFICATION_COUNT = 60;

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 30;

export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2_000;

export const MAX_ARTIST_NAME_LENGTH = 500;
