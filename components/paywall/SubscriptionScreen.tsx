import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/navigation/FormScreen';
import { OfflineBanner } from '@/components/notices/OfflineBanner';
import { ActionButton } from '@/components/ui/ActionButton';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { ListSection } from '@/components/ui/ListSection';
import { FREE_FOLLOW_LIMIT } from '@/constants/limits';
import { formatDate } from '@/lib/dateLabels';
import { useStoreSelector } from '@/store/hooks';
import { selectIsPremium, selectUser } from '@/store/slices/sessionSlice';

import { BenefitList } from './BenefitList';
import { BillingNotice } from './BillingNotice';
import { useBillingAction } from './useBillingAction';
import { useOpenPaywall } from './useOpenPaywall';

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { startBillingAction, pendingAction, notice } = useBillingAction();
  const isPremium = useStoreSelector(selectIsPremium);

  return (
    <FormScreen title={t('paywall.subscription.title')} banner={<OfflineBanner />}>
      <SubscriptionStatus />
      <ListSection
        title={t(isPremium ? 'paywall.subscription.included' : 'paywall.subscription.premiumAdds')}
      >
        <BenefitList />
      </ListSection>
      {notice && <BillingNotice {...notice} />}
      {!isPremium && (
        <ActionButton
          icon="sparkles"
          label={t('paywall.seePremium')}
          onPress={() => openPaywall({ reason: 'upgrade' })}
        />
      )}
      <ActionButton
        variant="outline"
        label={t('paywall.restore')}
        isBusy={pendingAction === 'restore'}
        onPress={() => startBillingAction('restore')}
      />
    </FormScreen>
  );
}

function SubscriptionStatus() {
  const { t } = useTranslation();
  const user = useStoreSelector(selectUser);

  if (!user?.premiumExpiresAt) {
    return (
      <CenteredMessage
        icon="bookmark"
        title={t('paywall.subscription.freeTitle')}
        body={t('paywall.subscription.freeBody', { limit: FREE_FOLLOW_LIMIT })}
      />
    );
  }
  const date = formatDate(user.premiumExpiresAt, 'shortWithYear');
  if (user.tier === 'premium') {
    return (
      <CenteredMessage
        icon="sparkles"
        title={t('paywall.productName')}
        body={t('paywall.subscription.activeUntil', { date })}
      />
    );
  }
  return (
    <CenteredMessage
      icon="time-outline"
      title={t('paywall.subscription.expiredTitle')}
      body={t('paywall.subscription.expiredBody', { date, limit: FREE_FOLLOW_LIMIT })}
    />
  );
}
