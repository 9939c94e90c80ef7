import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { categoryByMediaType, MEDIA_TYPES, mediaTypeIcons } from '@/constants/media';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/slices/preferencesSlice';
import { type MediaTypeListName, setMediaTypeEnabled } from '@/store/thunks/preferences';

interface MediaTypeSwitchesProps {
  title: string;
  listName: MediaTypeListName;
}

export function MediaTypeSwitches({ title, listName }: MediaTypeSwitchesProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const enabledTypes = useStoreSelector(selectPreferences)[listName];
  return (
    <ListSection title={title}>
      {MEDIA_TYPES.map((type) => (
        <SwitchRow
          key={type}
          icon={mediaTypeIcons[type]}
          iconColor={type}
          label={t(`category.${categoryByMediaType[type]}`)}
          isOn={enabledTypes.includes(type)}
          onChange={(isOn) => dispatch(setMediaTypeEnabled(listName, type, isOn))}
        />
      ))}
    </ListSection>
  );
}
