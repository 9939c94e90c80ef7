import { t } from 'i18next';

import { isApiError } from '@/store/api/apiError';

/** Returns the text to show a user for `error`. */
export function getErrorText(error: unknown): string {
  if (!isApiError(error)) return t('errors.unknown');
  // A newer server can send a code that this version has no text for.
  return t([`errors.${error.code}`, 'errors.unknown'], { replace: error.details });
}
