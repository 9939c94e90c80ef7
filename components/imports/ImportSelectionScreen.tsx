import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/navigation/BackHeader';
import { navigateBack, openTab } from '@/components/navigation/routing';
import { EmptyListMessage } from '@/components/ui/EmptyListMessage';
import { LoadFailureMessage } from '@/components/ui/LoadFailureMessage';
import { RowListPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { metrics } from '@/constants/metrics';
import type { ImportSummary } from '@/lib/api.gen';
import { useGetImportQuery } from '@/store/api/importEndpoints';

import { CandidateSelection } from './CandidateSelection';

export function ImportSelectionScreen() {
  const { t } = useTranslation();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { data: job, error, refetch } = useGetImportQuery(jobId);
  const [summary, setSummary] = useState<ImportSummary>();
  const entryType = job?.kind === 'wishlist' ? 'game' : 'person';

  function renderContent() {
    if (!job) {
      return error ? (
        <LoadFailureMessage error={error} onRetry={refetch} />
      ) : (
        <RowListPlaceholder />
      );
    }
    if (summary) {
      return (
        <EmptyListMessage
          icon="checkmark-done"
          title={t(`imports.${entryType}.added`, { count: summary.added })}
          body={t('imports.skipped', { count: summary.skipped })}
          action={{ label: t('imports.openFeed'), onPress: () => openTab('/') }}
        />
      );
    }
    if (job.found === 0) {
      return (
        <EmptyListMessage
          icon="musical-notes-outline"
          title={t('imports.emptyTitle')}
          body={t('imports.emptyBody')}
          action={{ label: t('imports.chooseSource'), onPress: navigateBack }}
        />
      );
    }
    return <CandidateSelection job={job} entryType={entryType} onFollowed={setSummary} />;
  }

  return (
    <Screen maxWidth={metrics.maxFormWidth}>
      <BackHeader title={t(job && !summary ? `imports.${entryType}.choose` : 'imports.title')} />
      {renderContent()}
    </Screen>
  );
}
