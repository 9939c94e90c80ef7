import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import calendar from './en/calendar.json';
import collection from './en/collection.json';
import common from './en/common.json';
import datePatterns from './en/datePatterns.json';
import detail from './en/detail.json';
import errors from './en/errors.json';
import feed from './en/feed.json';
import follow from './en/follow.json';
import imports from './en/imports.json';
import media from './en/media.json';
import notifications from './en/notifications.json';
import paywall from './en/paywall.json';
import release from './en/release.json';
import search from './en/search.json';
import settings from './en/settings.json';

const translation = {
  account,
  calendar,
  collection,
  common,
  datePatterns,
  detail,
  errors,
  feed,
  follow,
  imports,
  ...media,
  notifications,
  paywall,
  release,
  search,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// Hermes has no Intl.PluralRules. i18next then uses the English rule, so another language needs a polyfill.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  interpolation: { escapeValue: false },
});
