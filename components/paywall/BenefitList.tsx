import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinite' },
  { name: 'imports', icon: 'download-outline' },
  { name: 'mute', icon: 'notifications-off-outline' },
  { name: 'completeAndHide', icon: 'checkmark-done' },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return BENEFITS.map(({ name, icon }) => (
    <ListRow
      key={name}
      icon={icon}
      label={t(`paywall.benefit.${name}.title`)}
      description={t(`paywall.benefit.${name}.body`)}
    />
  ));
}
