import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { metrics } from '@/constants/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

import { navigateBack } from './routing';

interface BackHeaderProps {
  title?: string;
  /** `close` for a screen that slides up. */
  icon?: 'chevron-back' | 'close';
}

export function BackHeader({ title, icon = 'chevron-back' }: BackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={icon}
        label={t(icon === 'close' ? 'common.close' : 'common.back')}
        onPress={navigateBack}
      />
      {title && (
        <AppText
          role="heading"
          variant="section"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: metrics.headerHeight,
    paddingHorizontal: metrics.screenMargin - 2,
  },
  title: { flex: 1, marginRight: metrics.touchTarget },
});
