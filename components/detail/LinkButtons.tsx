import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import type { IconName } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { metrics } from '@/constants/metrics';
import type { ExternalLinks } from '@/lib/api.gen';

import { openExternalPage } from './openExternalPage';

interface LinkButtonsProps {
  title: string;
  icon: IconName;
  links: ExternalLinks;
  /** The sites to show, where `links` has them. */
  siteNames: (keyof ExternalLinks)[];
}

export function LinkButtons({ title, icon, links, siteNames }: LinkButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={title} />
      <View style={styles.buttons}>
        {siteNames.map((siteName) => {
          const url = links[siteName];
          if (!url) return null;
          return (
            <ActionButton
              key={siteName}
              role="link"
              variant="filled"
              isCompact
              icon={icon}
              label={t(`detail.site.${siteName}`)}
              onPress={() => openExternalPage(url)}
              style={styles.button}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: metrics.screenMargin,
  },
  button: { flexGrow: 1, gap: 6, minHeight: 46, borderRadius: 14 },
});
