import type { FileHandle } from 'expo-file-system';
import { parseBlob } from 'music-metadata';

import type { ScanOptions } from './types';

type AudioFileHandle = Pick<FileHandle, 'size' | 'offset' | 'readBytes' | 'close'>;
type FileOpener = () => Promise<AudioFileHandle>;

/** Returns the distinct artist tags of the files. */
export async function scanArtistTags(
  fileOpeners: FileOpener[],
  options: ScanOptions,
): Promise<string[]> {
  const artistNames = new Set<string>();
  for (const [index, openFile] of fileOpeners.entries()) {
    if (options.signal.aborted) break;
    // A library also holds recordings, ringtones and damaged files. One must not end the scan.
    const artistName = await readArtistTag(openFile).catch(() => undefined);
    if (artistName) artistNames.add(artistName);
    options.onProgress(index + 1, fileOpeners.length);
  }
  return [...artistNames];
}

async function readArtistTag(openFile: FileOpener): Promise<string | undefined> {
  const handle = await openFile();
  try {
    const { common } = await parseBlob(createRangeBlob(handle), {
      skipCovers: true,
      duration: false,
    });
    return common.artist;
  } finally {
    handle.close();
  }
}

/** Implements the part of Blob that parseBlob calls. Expo's File.slice reads the whole file each time. */
function createRangeBlob(handle: AudioFileHandle): Blob {
  function readRange(start: number, end: number) {
    handle.offset = start;
    return Promise.resolve(handle.readBytes(end - start).buffer);
  }

  return {
    size: handle.size ?? 0,
    type: '',
    slice: (start: number, end: number) => ({ arrayBuffer: () => readRange(start, end) }),
  } as Blob;
}
