import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportCard } from './ImportCard';
import { ImportTextForm } from './ImportTextForm';

export function PlaylistCard() {
  const { t } = useTranslation();
  const [playlistUrl, setPlaylistUrl] = useState('');
  return (
    <ImportCard
      icon="link"
      iconColor="album"
      title={t('imports.playlist.title')}
      description={t('imports.playlist.description')}
    >
      <ImportTextForm
        label={t('imports.playlist.title')}
        placeholder={t('imports.playlist.placeholder')}
        submitLabel={t('imports.findArtists')}
        value={playlistUrl}
        onChangeText={setPlaylistUrl}
        request={{ kind: 'playlist', playlistUrl }}
      />
    </ImportCard>
  );
}
