import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/navigation/LightStatusBar';
import { navigateBack } from '@/components/navigation/routing';
import { IconButton } from '@/components/ui/IconButton';
import { showSuccessToast } from '@/components/ui/toasts';
import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { paywallClosed, selectPaywallRequest } from '@/store/slices/paywallSlice';
import { selectIsPremium } from '@/store/slices/sessionSlice';
import { changeEntryFollow } from '@/store/thunks/follows';

import { BenefitList } from './BenefitList';
import { PaywallHeader } from './PaywallHeader';
import { PurchaseControls } from './PurchaseControls';
import { premiumScreenRoutes } from './useOpenPaywall';

export function PaywallScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isPremium = useStoreSelector(selectIsPremium);
  const request = useStoreSelector(selectPaywallRequest);

  const completePriorAction = useEffectEvent(() => {
    showSuccessToast(t('paywall.welcome'));
    if ('change' in request) dispatch(changeEntryFollow(request.entry, request.change));
    if (request.reason === 'import' || request.reason === 'muteList') {
      router.replace(premiumScreenRoutes[request.reason]);
    } else navigateBack();
  });

  // The tier can change by a purchase, a restore, or signing in to a premium account.
  useEffect(() => {
    if (isPremium && isFocused) completePriorAction();
  }, [isPremium, isFocused]);

  useEffect(() => () => void dispatch(paywallClosed()), [dispatch]);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View
        style={[
          styles.closeButton,
          { top: insets.top + 8, right: insets.right + metrics.screenMargin },
        ]}
      >
        <IconButton
          icon="close"
          variant="onArtwork"
          label={t('common.close')}
          onPress={navigateBack}
        />
      </View>
      <ScrollView bounces={false}>
        <PaywallHeader request={request} />
        <View style={[styles.column, styles.benefits]}>
          <BenefitList />
        </View>
      </ScrollView>
      <View
        style={[
          styles.column,
          styles.footer,
          { paddingBottom: insets.bottom + metrics.screenMargin, borderColor: palette.border },
        ]}
      >
        <PurchaseControls />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  closeButton: { position: 'absolute', zIndex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: metrics.maxFormWidth },
  benefits: { gap: 3, paddingHorizontal: 10, paddingVertical: 16 },
  footer: {
    paddingHorizontal: metrics.screenMargin,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
