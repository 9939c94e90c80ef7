import { generateFirstSync } from '@/benchmark/generatedAccount';
import { MemoryStorage } from '@/test/memoryStorage';

import { createStateStorage } from './stateStorage';
import { rootReducer } from '../rootReducer';
import { feedbackDraftChanged } from '../slices/feedbackSlice';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
/** Set by plugins/withLargerAsyncStorage.js. */
const ANDROID_MAX_TOTAL_BYTES = 64_000_000;

const state = generateFirstSync(2_000, 1).reduce(rootReducer, undefined);

let storage, stateStorage;

beforeEach(async () => {
  storage = new MemoryStorage();
  stateStorage = createStateStorage(storage);
  await stateStorage.writeState(state);
});

it("fits 2,000 follows with their cache in Android's limits", () => {
  const sizes = [...storage.valuesByKey.values()].map((value) => Buffer.byteLength(value));

  expect(Math.max(...sizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  expect(storage.getSizeBytes()).toBeLessThan(ANDROID_MAX_TOTAL_BYTES);
});

it('reads back 2,000 follows with their cache', async () => {
  const { state: actual } = await createStateStorage(storage).readState();

  expect(actual.follows).toEqual(state.follows);
  expect(actual.catalog).toEqual(state.catalog);
});

it('writes only the slice that changed', async () => {
  const multiSet = jest.spyOn(storage, 'multiSet');

  await stateStorage.writeState(rootReducer(state, feedbackDraftChanged('A draft')));

  expect(multiSet.mock.calls).toEqual([
    [[['dueout/feedback/0', '{"version":1,"state":{"draft":"A draft"}}']]],
  ]);
});
