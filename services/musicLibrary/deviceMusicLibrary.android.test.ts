import { range } from 'es-toolkit';
import { File } from 'expo-file-system';
import { Query, requestPermissionsAsync } from 'expo-media-library';

import { AUDIO_FILE_ARTIST, createFileHandle, readAudioFile } from '@/test/audioFiles';

import { deviceMusicLibrary } from './deviceMusicLibrary.android';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));
jest.mock('expo-media-library', () => ({
  AssetField: {},
  MediaType: {},
  Query: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

/** Only the last asset's file can be opened. */
function mockAssets(assetCount) {
  const assets = range(assetCount).map((index) => ({ getUri: async () => `file:///${index}` }));
  jest.mocked(Query).mockImplementation(() => ({
    eq: jest.fn().mockReturnThis(),
    orderBy: jest.fn().mockReturnThis(),
    limit: (limit) => ({
      offset: (offset) => ({ exe: async () => assets.slice(offset, offset + limit) }),
    }),
  }));
  jest.mocked(File).mockImplementation((uri) => ({
    open() {
      if (uri !== `file:///${assetCount - 1}`) throw new Error(`cannot open ${uri}`);
      return createFileHandle(readAudioFile('mp3'));
    },
  }));
}

it.each([1, 500, 1_001])('reaches the last of %i assets, each once', async (assetCount) => {
  mockAssets(assetCount);
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };

  const actual = await deviceMusicLibrary.listArtistNames(options);

  expect(actual).toEqual([AUDIO_FILE_ARTIST]);
  expect(options.onProgress).toHaveBeenCalledTimes(assetCount);
});

it('requests read access to audio only', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await deviceMusicLibrary.requestPermission()).toBe(false);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(false, ['audio']);
});
