import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { metrics } from '@/constants/metrics';
import { useServices } from '@/hooks/useServices';
import type { Offer } from '@/services/billing';

import { BillingNotice } from './BillingNotice';
import { useBillingAction } from './useBillingAction';

export function PurchaseControls() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { startBillingAction, pendingAction, notice } = useBillingAction();
  const [offer, setOffer] = useState<Offer | null | 'loading'>('loading');

  useEffect(() => {
    billing.getOffer().then(setOffer, () => setOffer(null));
  }, [billing]);

  function renderOffer() {
    if (offer === 'loading') {
      return (
        <PlaceholderBlock
          width="100%"
          height={metrics.buttonHeight}
          borderRadius={metrics.cardRadius}
        />
      );
    }
    if (!offer) {
      return (
        <Card>
          <ListRow
            icon="bag-remove-outline"
            iconColor="warning"
            label={t('paywall.unavailableTitle')}
            description={t('paywall.unavailableBody')}
          />
        </Card>
      );
    }
    return (
      <ActionButton
        label={t(`paywall.purchase.${offer.period}`, { price: offer.price })}
        isBusy={pendingAction === 'purchase'}
        onPress={() => startBillingAction('purchase')}
      />
    );
  }

  return (
    <>
      <View style={styles.offer}>
        {notice && <BillingNotice {...notice} />}
        {renderOffer()}
      </View>
      <ActionButton
        variant="text"
        label={t('paywall.restore')}
        isBusy={pendingAction === 'restore'}
        onPress={() => startBillingAction('restore')}
      />
      <AppText variant="secondary" color="secondaryText" isCentered>
        {t('paywall.noAds')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 10 },
});
