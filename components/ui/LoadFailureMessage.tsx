import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from './EmptyListMessage';
import { getErrorText } from './errorText';

interface LoadFailureMessageProps {
  error?: unknown;
  onRetry: () => unknown;
}

export function LoadFailureMessage({ error, onRetry }: LoadFailureMessageProps) {
  const { t } = useTranslation();
  return (
    <EmptyListMessage
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      body={error ? getErrorText(error) : t('errors.unreachable')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
