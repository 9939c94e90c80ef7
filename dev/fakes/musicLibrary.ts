import type { MusicLibrary } from '@/services/musicLibrary/types';
import { delay } from 'es-toolkit';

const TRACK_DELAY_MS = 120;

const ARTIST_TAGS = [
  'The Harbor Moths',
  'Joaquin Arrebol feat. Odile Ngomé',
  'VELVET ANTENNA',
  'Marlo Vey',
  'Paper Satellites',
  'DJ Understory',
  'Nine Rivers Choir',
  'Unknown Artist',
];

export function createFakeMusicLibrary(requestPermission: () => Promise<boolean>): MusicLibrary {
  return {
    isAvailable: true,
    requestPermission,
    async listArtistNames({ signal, onProgress }) {
      const names: string[] = [];
      for (const tag of ARTIST_TAGS) {
        if (signal.aborted) break;
        names.push(tag);
        onProgress(names.length, ARTIST_TAGS.length);
        await delay(TRACK_DELAY_MS);
      }
      return names;
    },
  };
}
