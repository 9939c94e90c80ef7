import { range } from 'es-toolkit';

import type { KeyValueStorage } from '@/services/appServices';

/** Android cannot read back a value over about 2 MB. This many UTF-16 units are at most 1.5 MB of UTF-8. */
const CHUNK_LENGTH = 500_000;

/** Reads the text stored as `name`. It is empty when there is none. */
export async function readText(storage: KeyValueStorage, name: string): Promise<string> {
  const chunks = await storage.multiGet(listChunkKeys(await storage.getAllKeys(), name));
  return chunks.map(([, chunk]) => chunk ?? '').join('');
}

/** Writes every text in one multiSet, which is a transaction on Android. */
export async function writeTexts(
  storage: KeyValueStorage,
  textsByName: Record<string, string>,
): Promise<void> {
  const storedKeys = await storage.getAllKeys();
  const pairs = Object.entries(textsByName).flatMap(([name, text]) => {
    const chunks = splitText(text);
    // Surplus chunks of a longer previous text are emptied in the same write.
    const chunkCount = Math.max(chunks.length, listChunkKeys(storedKeys, name).length);
    return range(chunkCount).map((index): [string, string] => [
      getChunkKey(name, index),
      chunks[index] ?? '',
    ]);
  });
  await storage.multiSet(pairs);
}

export async function removeText(storage: KeyValueStorage, name: string): Promise<void> {
  const keys = listChunkKeys(await storage.getAllKeys(), name);
  if (keys.length > 0) await storage.multiRemove(keys);
}

function getChunkKey(name: string, index: number): string {
  return `dueout/${name}/${index}`;
}

function listChunkKeys(storedKeys: readonly string[], name: string): string[] {
  const keys: string[] = [];
  while (storedKeys.includes(getChunkKey(name, keys.length))) {
    keys.push(getChunkKey(name, keys.length));
  }
  return keys;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const isInsidePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH - (isInsidePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
