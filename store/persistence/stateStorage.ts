import { pick } from 'es-toolkit';

import type { KeyValueStorage } from '@/services/appServices';

import { rootReducer, type RootState, stateRestored } from '../rootReducer';
import { readText, removeText, writeTexts } from './chunkedStorage';
import { parseSlice, serializeSlice } from './sliceFormat';
import type { CorruptValue } from '../slices/recoverySlice';

const USER_SLICE_NAMES = [
  'appearance',
  'feedback',
  'follows',
  'notifications',
  'preferences',
  'queue',
  'recovery',
  'session',
] as const;
export const PERSISTED_SLICE_NAMES = [...USER_SLICE_NAMES, 'catalog'] as const;

type SliceName = (typeof PERSISTED_SLICE_NAMES)[number];
type PersistedState = Pick<RootState, SliceName>;

export interface StateStorage {
  /** `state` omits absent and corrupt slices. Rejects when user data cannot be read, so that nothing overwrites it. */
  readState(): Promise<{ state: Partial<PersistedState>; corruptValues: CorruptValue[] }>;
  /** Writes the slices that changed since their last successful write. Rejects when user data was not saved. */
  writeState(state: PersistedState): Promise<void>;
}

export function createStateStorage(storage: KeyValueStorage): StateStorage {
  const initialState = rootReducer(undefined, stateRestored({}));
  const storedState: Partial<PersistedState> = {};

  async function readSlice(sliceName: SliceName) {
    const text = await readText(storage, sliceName);
    const slice = parseSlice(text, initialState[sliceName]);
    if (slice) Object.assign(storedState, { [sliceName]: slice });
    return { sliceName, text };
  }

  // Without its owner, a member's data would pass as a guest's and merge into the next account.
  function omitMemberData() {
    const { follows, queue } = storedState;
    if (follows?.cursor !== undefined) delete storedState.follows;
    if (queue && Object.values(queue).flat().length > 0) delete storedState.queue;
  }

  async function writeChangedSlices(state: PersistedState, names: readonly SliceName[]) {
    const changedNames = names.filter((name) => state[name] !== storedState[name]);
    if (changedNames.length === 0) return;
    const texts = changedNames.map((name) => [name, serializeSlice(state[name])] as const);
    await writeTexts(storage, Object.fromEntries(texts));
    Object.assign(storedState, pick(state, changedNames));
  }

  // The server can send the catalog again, so the cache gives way to user data.
  async function discardCatalog() {
    delete storedState.catalog;
    await removeText(storage, 'catalog');
  }

  return {
    async readState() {
      const [values] = await Promise.all([
        Promise.all(USER_SLICE_NAMES.map(readSlice)),
        readSlice('catalog').catch(discardCatalog),
      ]);
      if (!storedState.session) omitMemberData();
      const corruptValues = values.filter(({ sliceName, text }) => text && !storedState[sliceName]);
      return { state: { ...storedState }, corruptValues };
    },

    async writeState(state) {
      try {
        await writeChangedSlices(state, USER_SLICE_NAMES);
        await writeChangedSlices(state, ['catalog']);
      } catch {
        await discardCatalog();
        await writeChangedSlices(state, USER_SLICE_NAMES);
      }
    },
  };
}
