import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormScreen } from '@/components/navigation/FormScreen';
import { Card } from '@/components/ui/Card';
import { RadioRow } from '@/components/ui/RadioRow';
import { darkPalette, dotColors, lightPalette, type Palette } from '@/constants/colors';
import { usePalette } from '@/hooks/usePalette';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { colorSchemeChosen, selectColorSchemePreference } from '@/store/slices/appearanceSlice';

const COLOR_SCHEMES = [
  { name: 'system', palettes: [lightPalette, darkPalette] },
  { name: 'light', palettes: [lightPalette] },
  { name: 'dark', palettes: [darkPalette] },
] as const;

export function ColorSchemeScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { accent } = usePalette();
  const preference = useStoreSelector(selectColorSchemePreference);

  return (
    <FormScreen title={t('settings.appearance.title')}>
      {COLOR_SCHEMES.map(({ name, palettes }) => (
        <Card key={name} style={name === preference && { borderColor: accent }}>
          <RadioRow
            leading={
              <Card style={styles.thumbnail}>
                {palettes.map((palette) => (
                  <FeedThumbnail key={palette.background} palette={palette} />
                ))}
              </Card>
            }
            label={t(`settings.appearance.${name}.label`)}
            description={t(`settings.appearance.${name}.description`)}
            isSelected={name === preference}
            onPress={() => dispatch(colorSchemeChosen(name))}
          />
        </Card>
      ))}
    </FormScreen>
  );
}

function FeedThumbnail({ palette }: { palette: Palette }) {
  return (
    <View style={[styles.feed, { backgroundColor: palette.background }]}>
      {[dotColors.movie, dotColors.tv, dotColors.book].map((color) => (
        <View key={color} style={styles.feedRow}>
          <View style={[styles.poster, { backgroundColor: color }]} />
          <View style={[styles.textLine, { backgroundColor: palette.border }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flexDirection: 'row', width: 84, marginVertical: 4, borderRadius: 12 },
  feed: { flex: 1, gap: 6, paddingHorizontal: 7, paddingVertical: 10 },
  feedRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  poster: { width: 12, height: 18, borderRadius: 3 },
  textLine: { flex: 1, height: 5, borderRadius: 3 },
});
