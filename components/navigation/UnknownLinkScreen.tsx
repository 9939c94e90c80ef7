import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from '@/components/ui/EmptyListMessage';
import { Screen } from '@/components/ui/Screen';

import { BackHeader } from './BackHeader';
import { useSearchAction } from './useSearchAction';

export function UnknownLinkScreen() {
  const { t } = useTranslation();
  const searchAction = useSearchAction();
  return (
    <Screen>
      <BackHeader />
      <EmptyListMessage
        icon="compass-outline"
        title={t('common.notFoundTitle')}
        body={t('common.notFoundBody')}
        action={searchAction}
      />
    </Screen>
  );
}
