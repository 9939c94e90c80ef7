import { openBrowserAsync } from 'expo-web-browser';
import { t } from 'i18next';

import { showWarningToast } from '@/components/ui/toasts';

/** Opens an https `url` in the in-app browser. Any other scheme could start another app. */
export function openExternalPage(url: string): void {
  if (url.startsWith('https://')) openBrowserAsync(url).catch(showLinkFailure);
  else showLinkFailure();
}

function showLinkFailure() {
  showWarningToast(t('detail.linkFailed'));
}
