import { AUDIO_FILE_ARTIST, createFileHandle, readAudioFile } from '@/test/audioFiles';

import { scanArtistTags } from './artistTags';

function scanHandles(handles, options = {}) {
  const fileOpeners = handles.map((handle) => async () => handle);
  const { signal } = new AbortController();
  return scanArtistTags(fileOpeners, { signal, onProgress: () => {}, ...options });
}

function openAudioFile(extension) {
  return createFileHandle(readAudioFile(extension));
}

it.each(['mp3', 'm4a', 'flac', 'ogg'])('reads the artist of a .%s file', async (extension) => {
  expect(await scanHandles([openAudioFile(extension)])).toEqual([AUDIO_FILE_ARTIST]);
});

it('lists an artist once and reports progress for each file', async () => {
  const onProgress = jest.fn();

  const actual = await scanHandles(['mp3', 'flac'].map(openAudioFile), { onProgress });

  expect(actual).toEqual([AUDIO_FILE_ARTIST]);
  expect(onProgress.mock.calls).toEqual([
    [1, 2],
    [2, 2],
  ]);
});

it.each([
  ['an empty file', new Uint8Array()],
  ['a file that is not audio', new Uint8Array(500).fill(65)],
  ['a truncated file', readAudioFile('m4a').slice(0, 40)],
])('closes %s and continues', async (_, bytes) => {
  const damagedHandle = createFileHandle(bytes);

  const actual = await scanHandles([damagedHandle, openAudioFile('mp3')]);

  expect(actual).toEqual([AUDIO_FILE_ARTIST]);
  expect(damagedHandle.close).toHaveBeenCalled();
});

it('reads only a small part of a large file', async () => {
  const bytes = new Uint8Array(20_000_000);
  bytes.set(readAudioFile('flac'));
  const handle = createFileHandle(bytes);

  expect(await scanHandles([handle])).toEqual([AUDIO_FILE_ARTIST]);
  expect(handle.readByteCount).toBeLessThan(200_000);
});

it('opens no further file after an abort', async () => {
  const controller = new AbortController();
  const handles = ['mp3', 'flac'].map(openAudioFile);

  await scanHandles(handles, { signal: controller.signal, onProgress: () => controller.abort() });

  expect(handles.map((handle) => handle.readByteCount > 0)).toEqual([true, false]);
});
