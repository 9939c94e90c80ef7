import { useTranslation } from 'react-i18next';

import { openTab } from './routing';

/** The button of an empty list that leads to the Search tab. */
export function useSearchAction() {
  const { t } = useTranslation();
  return { label: t('search.title'), icon: 'search', onPress: () => openTab('/search') } as const;
}
