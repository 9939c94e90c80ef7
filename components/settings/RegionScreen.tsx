import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackHeader } from '@/components/navigation/BackHeader';
import { navigateBack } from '@/components/navigation/routing';
import { AppText } from '@/components/ui/AppText';
import { NoMatchesMessage } from '@/components/ui/NoMatchesMessage';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';
import { listRegions } from '@/lib/regions';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectRegion } from '@/store/slices/preferencesSlice';
import { changePreferences } from '@/store/thunks/preferences';

export function RegionScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const palette = usePalette();
  const selectedCode = useStoreSelector(selectRegion);
  const [filterText, setFilterText] = useState('');
  const regions = listRegions(filterText, selectedCode);

  function chooseRegion(code: string) {
    dispatch(changePreferences({ region: code }));
    navigateBack();
  }

  return (
    <Screen maxWidth={metrics.maxFormWidth}>
      <BackHeader title={t('settings.region.title')} />
      <SearchField
        value={filterText}
        onChangeText={setFilterText}
        placeholder={t('settings.region.placeholder')}
      />
      <AppText variant="secondary" color="secondaryText" style={styles.explanation}>
        {t('settings.region.explanation')}
      </AppText>
      {regions.length === 0 ? (
        <NoMatchesMessage filterText={filterText} onClear={() => setFilterText('')} />
      ) : (
        <RowList
          data={regions}
          keyExtractor={(region) => region.code}
          renderItem={({ item: { code, name } }) => (
            <RadioRow
              label={name}
              isSelected={code === selectedCode}
              onPress={() => chooseRegion(code)}
              style={[styles.row, { borderColor: palette.border }]}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: metrics.screenMargin + 4, paddingVertical: 10 },
  row: {
    minHeight: 52,
    marginHorizontal: metrics.screenMargin,
    paddingHorizontal: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
