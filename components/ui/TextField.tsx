import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { metrics } from '@/constants/metrics';
import { fontFamilies, MAX_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field that its card's title already names. Screen readers still get the label. */
  isLabelHidden?: boolean;
  icon?: IconName;
  errorMessage?: string;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? palette.accent : palette.border;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="control" weight="bold">
          {label}
        </AppText>
      )}
      <View style={[styles.box, { borderColor: errorMessage ? palette.error : restingColor }]}>
        {icon && <Icon name={icon} color="secondaryText" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.secondaryText}
          cursorColor={palette.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: palette.text }, style]}
          {...inputProps}
        />
      </View>
      {errorMessage && <InlineError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: metrics.cardRadius,
  },
  input: {
    flex: 1,
    minHeight: metrics.buttonHeight - 2,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
});
