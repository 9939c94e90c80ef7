import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { metrics } from '@/constants/metrics';
import { fontFamilies, MAX_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  icon?: 'search' | 'filter';
  isBusy?: boolean;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  icon = 'search',
  isBusy,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.box, { backgroundColor: palette.fill }]}>
      {isBusy ? (
        <ActivityIndicator color={palette.secondaryText} />
      ) : (
        <Icon name={icon} color="secondaryText" />
      )}
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: metrics.screenMargin,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: 14,
  },
  input: {
    flex: 1,
    minHeight: 48,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
});
