import { useTranslation } from 'react-i18next';

import { LabelPill } from '@/components/ui/LabelPill';

export function PremiumPill() {
  const { t } = useTranslation();
  return <LabelPill icon="sparkles" label={t('paywall.tier.premium')} color="accent" />;
}
