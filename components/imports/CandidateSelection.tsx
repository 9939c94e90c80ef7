import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { RowList } from '@/components/ui/RowList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { metrics } from '@/constants/metrics';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { ImportJob, ImportSummary } from '@/lib/api.gen';
import { buildCandidateRows, listMatchIds } from '@/lib/importCandidates';
import { useFollowImportSelectionMutation } from '@/store/api/importEndpoints';
import { useStoreDispatch } from '@/store/hooks';
import { syncAccount } from '@/store/sync/syncAccount';

import { CandidateRow } from './CandidateRow';

const MAX_UNMATCHED_NAME_COUNT = 200;

interface CandidateSelectionProps {
  job: ImportJob;
  entryType: 'person' | 'game';
  onFollowed: (summary: ImportSummary) => void;
}

export function CandidateSelection({ job, entryType, onFollowed }: CandidateSelectionProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { bottom } = useSafeAreaInsets();
  const [followSelection] = useFollowImportSelectionMutation();
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(listMatchIds(job.candidates, ['new'])),
  );
  const rows = useMemo(() => buildCandidateRows(job.candidates), [job]);

  // "Select all" leaves out people who share a name: only the user knows which one is meant.
  const unambiguousIds = useMemo(
    () => listMatchIds(job.candidates, ['new', 'unfollowed', 'declined']),
    [job],
  );
  const areAllSelected = unambiguousIds.every((id) => selectedIds.has(id));
  const selectAllProps = unambiguousIds.length > 0 && {
    note: t(areAllSelected ? 'imports.selectNone' : 'imports.selectAll'),
    onNotePress: () =>
      setSelectedIds(new Set(areAllSelected ? [] : [...selectedIds, ...unambiguousIds])),
  };

  const toggleSelection = useCallback((id: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  const [submitSelection, isSubmitting] = useAsyncAction(async () => {
    const summary = await followSelection({ jobId: job.id, targetIds: [...selectedIds] }).unwrap();
    void dispatch(syncAccount());
    showSuccessToast(t('imports.summary', { added: summary.added, count: summary.skipped }));
    onFollowed(summary);
  }, showErrorToast);

  return (
    <>
      <RowList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={
          <SectionHeading
            title={t(`imports.${entryType}.found`, { count: job.found })}
            {...selectAllProps}
          />
        }
        ListFooterComponent={<UnmatchedCandidates job={job} entryType={entryType} />}
        renderItem={({ item: row }) =>
          row.type === 'match' ? (
            <CandidateRow
              match={row.match}
              status={row.status}
              entryType={entryType}
              isSelected={selectedIds.has(row.key)}
              onToggle={toggleSelection}
            />
          ) : (
            <SectionHeading title={t('imports.whichPerson', { name: row.name })} />
          )
        }
      />
      <ActionButton
        label={t('imports.followSelected', { count: selectedIds.size })}
        isBusy={isSubmitting}
        onPress={submitSelection}
        style={[styles.button, { marginBottom: bottom + metrics.screenMargin }]}
      />
    </>
  );
}

function UnmatchedCandidates({ job, entryType }: Omit<CandidateSelectionProps, 'onFollowed'>) {
  const { t } = useTranslation();
  const names = job.candidates
    .filter(({ status }) => status === 'unmatched')
    .map(({ name }) => name);
  if (names.length === 0) return null;

  // The store gives only the ids of games, so those are counted and not named.
  const text =
    entryType === 'game'
      ? t('imports.game.unmatched', { count: names.length })
      : t('imports.person.unmatched', {
          names: names.slice(0, MAX_UNMATCHED_NAME_COUNT).join(t('common.listSeparator')),
          count: Math.max(0, names.length - MAX_UNMATCHED_NAME_COUNT),
        });

  return (
    <>
      <SectionHeading title={t('imports.unmatchedTitle')} />
      <AppText color="secondaryText" style={styles.unmatched}>
        {text}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: metrics.screenMargin, marginTop: 8 },
  unmatched: { paddingHorizontal: metrics.screenMargin },
});
