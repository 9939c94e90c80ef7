import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/navigation/FormScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { getErrorText } from '@/components/ui/errorText';
import { InlineError } from '@/components/ui/InlineError';
import { PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { metrics } from '@/constants/metrics';
import {
  useCreateCalendarFeedMutation,
  useGetCalendarFeedQuery,
} from '@/store/api/accountEndpoints';
import { useStoreSelector } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';

import { CalendarFeedLink } from './CalendarFeedLink';

export function CalendarFeedScreen() {
  const { t } = useTranslation();
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  return (
    <FormScreen title={t('settings.calendarFeed.title')}>
      <CenteredMessage
        icon="calendar"
        title={t('settings.calendarFeed.headline')}
        body={t('settings.calendarFeed.body')}
      />
      {isSignedIn ? (
        <CalendarFeedControls />
      ) : (
        <ActionButton
          label={t('settings.calendarFeed.signIn')}
          onPress={() => router.push('/sign-in')}
        />
      )}
    </FormScreen>
  );
}

function CalendarFeedControls() {
  const { t } = useTranslation();
  const {
    data: feed,
    error,
    isFetching,
    refetch,
  } = useGetCalendarFeedQuery(undefined, { refetchOnMountOrArgChange: true });
  const [createFeed, creation] = useCreateCalendarFeedMutation();

  if (error) {
    return (
      <>
        <InlineError message={getErrorText(error)} />
        <ActionButton
          icon="refresh"
          label={t('common.retry')}
          isBusy={isFetching}
          onPress={() => void refetch()}
        />
      </>
    );
  }
  if (!feed) {
    return (
      <PlaceholderBlock
        width="100%"
        height={metrics.buttonHeight}
        borderRadius={metrics.cardRadius}
      />
    );
  }
  if (feed.url) return <CalendarFeedLink url={feed.url} />;
  return (
    <>
      {creation.error && <InlineError message={getErrorText(creation.error)} />}
      <ActionButton
        icon="link"
        label={t('settings.calendarFeed.create')}
        isBusy={creation.isLoading || isFetching}
        onPress={() => void createFeed()}
      />
    </>
  );
}
