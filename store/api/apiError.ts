import { isPlainObject } from 'es-toolkit';

import type { ErrorCode } from '@/lib/api.gen';

export interface ApiError {
  /**
   * `unreachable`: no response, or one that is not from the Dueout server.
   * `session_changed`: the session ended while the request was in flight, so its response was dropped.
   */
  code: ErrorCode | 'unreachable' | 'session_changed';
  details?: Record<string, string>;
}

export function isApiError(value: unknown): value is ApiError {
  return (
    typeof value === 'object' &&
    value !== null &&
    !(value instanceof Error) &&
    'code' in value &&
    typeof value.code === 'string'
  );
}

/** Clearing the local data resets RTK Query, which aborts the requests in flight. */
export function isAbortError(error: unknown): boolean {
  return isPlainObject(error) && error.name === 'AbortError';
}

/** For background work: the state still holds what failed, so a later run retries it. */
export function ignoreApiError(error: unknown): void {
  if (!isApiError(error) && !isAbortError(error)) throw error;
}
