import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { EntrySummary } from '@/lib/api.gen';

import { FollowMenuSheet, type FollowMenuSheetProps } from './FollowMenuSheet';

interface FollowMenuButtonProps extends Omit<FollowMenuSheetProps, 'onClose'> {
  variant?: 'plain' | 'onArtwork';
}

export function FollowMenuButton({
  entry,
  variant = 'plain',
  ...sheetProps
}: FollowMenuButtonProps) {
  const { t } = useTranslation();
  // A list can recycle this button for another entry while the menu is open.
  const [menuEntry, setMenuEntry] = useState<EntrySummary>();
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={variant}
        label={t('follow.menuLabel', { title: entry.title })}
        onPress={() => setMenuEntry(entry)}
      />
      {menuEntry && (
        <FollowMenuSheet
          entry={menuEntry}
          onClose={() => setMenuEntry(undefined)}
          {...sheetProps}
        />
      )}
    </>
  );
}
