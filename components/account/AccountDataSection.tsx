import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePalette } from '@/hooks/usePalette';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectUnsentChangeCount } from '@/store/selectors/follows';
import { selectRejectedFollows } from '@/store/slices/queueSlice';
import { selectUser } from '@/store/slices/sessionSlice';
import { shareDataExport } from '@/store/thunks/dataExport';
import { deleteAllData, signOut } from '@/store/thunks/session';

/** Export, sign-out and deletion. */
export function AccountDataSection() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const palette = usePalette();
  const hasAccount = useStoreSelector((state) => selectUser(state) !== null);
  const localOnlyCount = useStoreSelector(
    (state) => selectUnsentChangeCount(state) + selectRejectedFollows(state).length,
  );
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete'>();
  const [exportData, isExporting] = useAsyncAction(
    () => dispatch(shareDataExport()),
    showErrorToast,
  );

  async function deleteData() {
    await dispatch(deleteAllData());
    showSuccessToast(t('account.deleted'));
  }

  return (
    <>
      <ListSection title={t('account.dataSection')}>
        <ListRow
          icon="share-outline"
          label={t('account.export')}
          trailing={isExporting && <ActivityIndicator color={palette.accent} />}
          onPress={exportData}
        />
        {hasAccount && (
          <ListRow
            icon="log-out-outline"
            label={t('account.signOut')}
            trailing={null}
            onPress={() => setOpenSheet('signOut')}
          />
        )}
        <ListRow
          icon="trash-outline"
          isDestructive
          label={t('account.delete')}
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </ListSection>

      {openSheet === 'signOut' && (
        <ConfirmationSheet
          title={t('account.signOutTitle')}
          body={t('account.signOutBody', { count: localOnlyCount })}
          confirmLabel={t(localOnlyCount > 0 ? 'account.signOutAnyway' : 'account.signOut')}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmationSheet
          title={t('account.deleteTitle')}
          body={t(hasAccount ? 'account.deleteMemberBody' : 'account.deleteGuestBody')}
          confirmLabel={t('account.deleteConfirm')}
          onConfirm={deleteData}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
