import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { InlineError } from '@/components/ui/InlineError';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { dotColors } from '@/constants/colors';
import { MAX_ARTIST_NAME_LENGTH } from '@/constants/limits';
import { useServices } from '@/hooks/useServices';
import type { ImportRequest } from '@/lib/api.gen';
import { truncateText } from '@/lib/text';

import { ImportCard } from './ImportCard';
import { useImportJob } from './useImportJob';

export function MusicLibraryCard() {
  const { t } = useTranslation();
  const { musicLibrary } = useServices();
  return (
    <ImportCard
      icon="phone-portrait-outline"
      iconColor="album"
      title={t('imports.library.title')}
      description={t('imports.library.description')}
    >
      {musicLibrary.isAvailable ? (
        <ScanControls />
      ) : (
        <AppText color="secondaryText">{t('imports.library.unavailable')}</AppText>
      )}
    </ImportCard>
  );
}

function ScanControls() {
  const { t } = useTranslation();
  const { musicLibrary, systemUi } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const [progress, setProgress] = useState<{ scannedCount: number; totalCount: number }>();
  const { startImport, cancelImport, isRunning, errorMessage, canRetry } =
    useImportJob(scanLibrary);

  async function scanLibrary(signal: AbortSignal): Promise<ImportRequest | undefined> {
    const isGranted = await musicLibrary.requestPermission();
    setIsDenied(!isGranted);
    if (!isGranted) return undefined;

    const names = await musicLibrary
      .listArtistNames({
        signal,
        onProgress: (scannedCount, totalCount) => setProgress({ scannedCount, totalCount }),
      })
      .finally(() => setProgress(undefined));
    return {
      kind: 'library',
      artistNames: names.map((name) => truncateText(name, MAX_ARTIST_NAME_LENGTH)),
    };
  }

  if (progress) {
    return (
      <>
        <ProgressMeter
          fraction={progress.scannedCount / progress.totalCount}
          color={dotColors.album}
        />
        <AppText variant="secondary" color="secondaryText">
          {t('imports.library.progress', progress)}
        </AppText>
        <ActionButton variant="filled" label={t('common.cancel')} onPress={cancelImport} />
      </>
    );
  }
  return (
    <>
      {errorMessage && <InlineError message={errorMessage} />}
      {isDenied && (
        <>
          <InlineError message={t('imports.library.denied')} />
          <ActionButton
            variant="outline"
            icon="settings-outline"
            label={t('common.openSettings')}
            onPress={() => void systemUi.openAppSettings()}
          />
        </>
      )}
      <ActionButton
        variant="filled"
        label={t(canRetry ? 'common.retry' : 'imports.findArtists')}
        isBusy={isRunning}
        onPress={startImport}
      />
    </>
  );
}
