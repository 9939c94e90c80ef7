import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from './EmptyListMessage';

interface NoMatchesMessageProps {
  filterText: string;
  onClear: () => void;
}

export function NoMatchesMessage({ filterText, onClear }: NoMatchesMessageProps) {
  const { t } = useTranslation();
  return (
    <EmptyListMessage
      icon="filter"
      title={t('common.noMatchesTitle')}
      body={t('common.noMatchesBody', { text: filterText.trim() })}
      action={{ label: t('common.clearFilter'), onPress: onClear }}
    />
  );
}
