import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TapTarget } from '@/components/ui/TapTarget';
import { shadows } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

export const TAB_DEFINITIONS = [
  { routeName: 'index', labelKey: 'feed.title', icon: 'albums' },
  { routeName: 'calendar', labelKey: 'calendar.title', icon: 'calendar' },
  { routeName: 'search', labelKey: 'search.title', icon: 'search' },
  { routeName: 'collection', labelKey: 'collection.title', icon: 'bookmark' },
  { routeName: 'settings', labelKey: 'settings.title', icon: 'settings' },
] as const;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();

  function selectTab(routeName: string, index: number) {
    // Lists listen for this event to scroll back to the top.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(routeName);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, 8),
          backgroundColor: palette.background,
          borderColor: palette.border,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TAB_DEFINITIONS.map(({ routeName, labelKey, icon }, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <TapTarget
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName, index)}
              style={styles.tab}
            >
              {routeName === 'search' ? (
                <View style={[styles.raisedIcon, { backgroundColor: palette.accent }]}>
                  <Icon name={icon} size={26} color="onAccent" />
                </View>
              ) : (
                <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              )}
              <AppText
                variant="tabLabel"
                weight={isSelected ? 'extraBold' : undefined}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {t(labelKey)}
              </AppText>
            </TapTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 600 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, height: 52 },
  raisedIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 54,
    marginTop: -20,
    borderRadius: metrics.pillRadius,
    boxShadow: shadows.floating,
  },
});
