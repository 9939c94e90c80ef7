import { readFileSync } from 'node:fs';
import path from 'node:path';

// The real library, loaded by Node itself, because Jest cannot run the dynamic imports of its parsers.
jest.mock('music-metadata', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('music-metadata'),
);

/** The artist tag that audio/generate.sh writes. */
export const AUDIO_FILE_ARTIST = 'Odile Ngomé & 東京';

export function readAudioFile(extension: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, 'audio', `silence.${extension}`)));
}

/** Implements the reading half of expo-file-system's FileHandle. */
export function createFileHandle(bytes: Uint8Array) {
  return {
    size: bytes.length,
    offset: 0,
    readByteCount: 0,
    readBytes(length: number) {
      const chunk = bytes.slice(this.offset, this.offset + length);
      this.offset += chunk.length;
      this.readByteCount += chunk.length;
      return chunk;
    },
    close: jest.fn(),
  };
}
