import { requireOptionalNativeModule } from 'expo';

import type { MusicLibrary } from './types';

/** The Swift module in modules/music-library. */
interface NativeMusicLibrary {
  requestPermission(): Promise<boolean>;
  listArtistNames(): Promise<string[]>;
}

const nativeModule = requireOptionalNativeModule<NativeMusicLibrary>('MusicLibrary');

/** The iOS implementation. Android has its own in deviceMusicLibrary.android.ts. */
export const deviceMusicLibrary: MusicLibrary = {
  isAvailable: nativeModule !== null,
  requestPermission: async () => (await nativeModule?.requestPermission()) ?? false,
  listArtistNames: async () => (await nativeModule?.listArtistNames()) ?? [],
};
