import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PremiumPill } from '@/components/paywall/PremiumPill';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePalette } from '@/hooks/usePalette';
import { getFirstLetter } from '@/lib/text';
import { useStoreSelector } from '@/store/hooks';
import { selectUnsentChangeCount } from '@/store/selectors/follows';
import { selectIsOffline } from '@/store/slices/deviceSlice';
import { selectIsSignedIn, selectUser } from '@/store/slices/sessionSlice';

/** Who is signed in and the sync status, or the way to sign in. */
export function AccountCard() {
  const { t } = useTranslation();
  const palette = usePalette();
  const isNarrow = useIsNarrowLayout();
  const user = useStoreSelector(selectUser);
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const isOffline = useStoreSelector(selectIsOffline);
  const unsentCount = useStoreSelector(selectUnsentChangeCount);

  function getStatusText() {
    if (!user) return t('account.guestStatus');
    if (!isSignedIn) return t('account.sessionExpired');
    if (isOffline) return t('account.offlineStatus', { count: unsentCount });
    return t(unsentCount > 0 ? 'account.syncing' : 'account.synced');
  }

  return (
    <Card style={[styles.card, { backgroundColor: palette.surface }]}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: palette.accent }]}>
        {user?.email ? (
          <AppText variant="section" color="onAccent" allowFontScaling={false}>
            {getFirstLetter(user.email)}
          </AppText>
        ) : (
          <Icon name="person" size={22} color="onAccent" />
        )}
      </View>
      <View style={styles.texts}>
        <AppText weight="bold" numberOfLines={1} ellipsizeMode="middle">
          {user ? (user.email ?? t('account.member')) : t('account.guest')}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {getStatusText()}
        </AppText>
      </View>
      {!isSignedIn && (
        <ActionButton
          isCompact
          label={t('account.signIn')}
          onPress={() => router.push('/sign-in')}
        />
      )}
      {isSignedIn && user?.tier === 'premium' && !isNarrow && <PremiumPill />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: 24,
  },
  texts: { flex: 1 },
});
