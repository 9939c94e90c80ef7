import fc from 'fast-check';

import { PROPERTY_SEED } from '@/test/arbitraries';
import { MemoryStorage } from '@/test/memoryStorage';

import { readText, removeText, writeTexts } from './chunkedStorage';

const CHUNK_LENGTH = 500_000;

/** Puts characters of one and two UTF-16 units around the end of a chunk. */
const textArbitrary = fc.record({
  paddingLength: fc.constantFrom(0, CHUNK_LENGTH - 3, 2 * CHUNK_LENGTH - 3),
  suffix: fc.string({ unit: fc.constantFrom('a', '語', '🎬'), maxLength: 6 }),
});

it('reads back the last text written, whatever the earlier lengths', async () => {
  const property = fc.asyncProperty(fc.array(textArbitrary, { maxLength: 4 }), async (texts) => {
    const storage = new MemoryStorage();
    for (const { paddingLength, suffix } of texts) {
      const expected = 'x'.repeat(paddingLength) + suffix;

      await writeTexts(storage, { catalog: expected });

      // A failing toBe would print a diff of megabytes.
      expect((await readText(storage, 'catalog')) === expected).toBe(true);
    }
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
});

it("keeps each value of three-byte characters under Android's 2 MB", async () => {
  const storage = new MemoryStorage();

  await writeTexts(storage, { catalog: '語'.repeat(1_200_000) });

  const sizes = [...storage.valuesByKey.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
});

it('removes every chunk of one text and no other', async () => {
  const storage = new MemoryStorage();
  await writeTexts(storage, { catalog: 'x'.repeat(CHUNK_LENGTH + 1), queue: '[]' });

  await removeText(storage, 'catalog');

  expect(await storage.getAllKeys()).toEqual(['dueout/queue/0']);
});
