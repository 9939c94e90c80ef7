import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FollowToggle } from '@/components/follow/FollowToggle';
import { useFollowActions } from '@/components/follow/useFollowActions';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { TapTarget } from '@/components/ui/TapTarget';
import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';
import type { EntrySummary, MediaType } from '@/lib/api.gen';
import { useStoreSelector } from '@/store/hooks';
import { selectLiveFollow } from '@/store/selectors/follows';
import { selectSourcePerson } from '@/store/selectors/releases';

interface FollowControlsProps {
  entry: EntrySummary;
  contextType?: MediaType;
}

export function FollowControls({ entry, contextType }: FollowControlsProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const applyAction = useFollowActions(entry);
  const follow = useStoreSelector((state) => selectLiveFollow(state, entry.id));
  const sourcePerson = useStoreSelector((state) => selectSourcePerson(state, entry.id));
  const muteAction = follow?.notify ? 'mute' : 'unmute';

  return (
    <>
      {follow && follow.state !== 'active' && (
        <NoticeBanner
          icon={follow.state === 'completed' ? 'checkmark-done' : 'eye-off-outline'}
          message={t(`detail.state.${follow.state}`)}
          action={{ label: t('follow.action.restore'), onPress: () => applyAction('restore') }}
        />
      )}
      <View style={styles.row}>
        <FollowToggle entry={entry} contextType={contextType} isFullWidth />
        {follow?.state === 'active' && (
          <TapTarget
            aria-label={t(`follow.action.${muteAction}`)}
            onPress={() => applyAction(muteAction)}
            style={[styles.muteButton, { backgroundColor: palette.fill }]}
          >
            {follow.notify ? (
              <Icon name="notifications" size={22} color="accent" />
            ) : (
              <Icon name="notifications-off-outline" size={22} color="secondaryText" />
            )}
          </TapTarget>
        )}
      </View>
      {sourcePerson && (
        <AppText variant="secondary" color="secondaryText" isCentered style={styles.source}>
          {t('detail.inFeedThrough', { name: sourcePerson.name })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: metrics.screenMargin },
  source: { paddingHorizontal: metrics.screenMargin, paddingTop: 8 },
  muteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: metrics.buttonHeight,
    borderRadius: metrics.cardRadius,
  },
});
