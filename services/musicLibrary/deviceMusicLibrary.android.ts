import { File, FileMode } from 'expo-file-system';
import {
  type Asset,
  AssetField,
  MediaType,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';

import { scanArtistTags } from './artistTags';
import type { MusicLibrary } from './types';

const PAGE_SIZE = 500;

export const deviceMusicLibrary: MusicLibrary = {
  isAvailable: true,

  requestPermission: async () => (await requestPermissionsAsync(false, ['audio'])).granted,

  // expo-media-library reports no artist, so each file's tags are read.
  async listArtistNames(options) {
    const assets = await listAudioAssets();
    const fileOpeners = assets.map(
      (asset) => async () => new File(await asset.getUri()).open(FileMode.ReadOnly),
    );
    return scanArtistTags(fileOpeners, options);
  },
};

async function listAudioAssets(): Promise<Asset[]> {
  const assets: Asset[] = [];
  let page: Asset[];
  do {
    page = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.AUDIO)
      .orderBy(AssetField.MODIFICATION_TIME)
      .limit(PAGE_SIZE)
      .offset(assets.length)
      .exe();
    assets.push(...page);
  } while (page.length === PAGE_SIZE);
  return assets;
}
