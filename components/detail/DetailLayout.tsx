import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtworkBackdrop } from '@/components/media/ArtworkBackdrop';
import { LightStatusBar } from '@/components/navigation/LightStatusBar';
import { OfflineBanner } from '@/components/notices/OfflineBanner';
import { metrics } from '@/constants/metrics';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { usePalette } from '@/hooks/usePalette';
import type { EntrySummary, MediaType } from '@/lib/api.gen';

import { DetailHeader } from './DetailHeader';
import { DetailTopBar } from './DetailTopBar';
import { FollowControls } from './FollowControls';

/** The distance from the top of the title to the bottom of the header. */
const TITLE_BLOCK_HEIGHT = 90;
/** The backdrop extends this far behind the content, so that it also shows during an overscroll. */
const BACKDROP_OVERLAP = 160;

interface DetailLayoutProps {
  entry: EntrySummary;
  contextType?: MediaType;
  /** Shown under the title, on the artwork. */
  subtitle: ReactNode;
  children: ReactNode;
}

/** The frame of a title's or person's Detail: artwork above the content, or beside it on a tablet. */
export function DetailLayout({ children, ...layoutProps }: DetailLayoutProps) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const Layout = useIsWideLayout() ? TwoColumnLayout : OneColumnLayout;

  return (
    <Layout {...layoutProps}>
      <LightStatusBar />
      <View
        style={[
          styles.panel,
          { backgroundColor: palette.background, paddingBottom: bottom + metrics.listEndPadding },
        ]}
      >
        <OfflineBanner />
        <FollowControls entry={layoutProps.entry} contextType={layoutProps.contextType} />
        {children}
      </View>
    </Layout>
  );
}

function OneColumnLayout({ entry, contextType, subtitle, children }: DetailLayoutProps) {
  const { top, left, right } = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isTitleScrolledAway, setIsTitleScrolledAway] = useState(false);
  const titleOffset = headerHeight - TITLE_BLOCK_HEIGHT - top - metrics.headerHeight;

  return (
    <View style={[styles.screen, { marginLeft: left, marginRight: right }]}>
      <View style={[styles.backdrop, { height: headerHeight + BACKDROP_OVERLAP }]}>
        <ArtworkBackdrop subject={entry} scrim="headerScrim" />
      </View>
      <DetailTopBar entry={entry} contextType={contextType} hasTitle={isTitleScrolledAway} />
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsTitleScrolledAway(nativeEvent.contentOffset.y > titleOffset)
        }
      >
        <View
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          style={{ paddingTop: top + 16 }}
        >
          <DetailHeader entry={entry} subtitle={subtitle} />
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

function TwoColumnLayout({ entry, contextType, subtitle, children }: DetailLayoutProps) {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.columns, { paddingLeft: left, paddingRight: right + 24 }]}>
      <ArtworkBackdrop subject={entry} scrim="headerScrim" />
      <View style={styles.headerColumn}>
        <DetailTopBar entry={entry} contextType={contextType} />
        <ScrollView
          contentContainerStyle={[
            styles.headerColumnContent,
            { paddingTop: top + metrics.headerHeight },
          ]}
        >
          <DetailHeader entry={entry} subtitle={subtitle} artworkScale={1.5} />
        </ScrollView>
      </View>
      <View
        style={[styles.contentColumn, { marginTop: top + 24, backgroundColor: palette.background }]}
      >
        <ScrollView>{children}</ScrollView>
      </View>
    </View>
  );
}

const roundedTop = {
  borderTopLeftRadius: metrics.panelRadius,
  borderTopRightRadius: metrics.panelRadius,
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '100%' },
  scrollContent: { flexGrow: 1 },
  panel: { ...roundedTop, flexGrow: 1, paddingTop: metrics.screenMargin },
  columns: { flex: 1, flexDirection: 'row' },
  headerColumn: { width: '42%' },
  headerColumnContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: metrics.headerHeight,
  },
  contentColumn: {
    ...roundedTop,
    flex: 1,
    paddingHorizontal: 8,
    paddingTop: 8,
    overflow: 'hidden',
  },
});
