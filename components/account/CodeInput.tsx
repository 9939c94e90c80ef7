import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (digits: string) => void;
}

/** One box per digit, under a transparent field that takes typing, pasting and autofill. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const palette = usePalette();

  function changeText(text: string) {
    const digits = text.replace(/\D/g, '');
    // A pasted code replaces the typed digits, and a digit after a complete code starts a new one.
    const newDigits = digits.length > SIGN_IN_CODE_LENGTH ? digits.replace(code, '') : digits;
    onChange(newDigits.slice(0, SIGN_IN_CODE_LENGTH));
  }

  function getBorderColor(index: number) {
    if (hasError) return palette.error;
    return index === code.length ? palette.accent : palette.border;
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: palette.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <AppText variant="screenTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      {/* No maxLength: it would cut a pasted "123 456". No caretHidden: it disables the Paste menu. */}
      <TextInput
        aria-label={t('account.codeLabel')}
        value={code}
        onChangeText={changeText}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderWidth: 1.5,
    borderRadius: 14,
  },
  // iOS delivers no touches to a view with an opacity under 0.01.
  input: { opacity: 0.015, color: 'transparent' },
});
