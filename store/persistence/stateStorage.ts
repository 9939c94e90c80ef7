import { attempt, isPlainObject, pick } from 'es-toolkit';

import type { KeyValueStorage } from '@/services/appServices';

import type { RootState } from '../rootReducer';
import { readText, removeText, writeTexts } from './chunkedStorage';

/** Stored with each slice. A change to a slice's shape raises it and adds a migration to parseSlice. */
const FORMAT_VERSION = 1;

const USER_SLICE_NAMES = [
  'appearance',
  'feedback',
  'follows',
  'notifications',
  'preferences',
  'queue',
  'session',
] as const;
export const PERSISTED_SLICE_NAMES = [...USER_SLICE_NAMES, 'catalog'] as const;

type SliceName = (typeof PERSISTED_SLICE_NAMES)[number];
type PersistedState = Pick<RootState, SliceName>;

export interface StateStorage {
  /** Omits absent and corrupt slices. Rejects when user data cannot be read, so that nothing overwrites it. */
  readState(): Promise<Partial<PersistedState>>;
  /** Writes the slices that changed since their last successful write. Rejects when user data was not saved. */
  writeState(state: PersistedState): Promise<void>;
}

export function createStateStorage(storage: KeyValueStorage): StateStorage {
  const storedState: Partial<PersistedState> = {};

  async function readSlice(name: SliceName) {
    const slice = parseSlice(await readText(storage, name));
    if (slice) Object.assign(storedState, { [name]: slice });
  }

  async function writeChangedSlices(state: PersistedState, names: readonly SliceName[]) {
    const changedNames = names.filter((name) => state[name] !== storedState[name]);
    if (changedNames.length === 0) return;
    const texts = changedNames.map(
      (name) => [name, JSON.stringify({ version: FORMAT_VERSION, state: state[name] })] as const,
    );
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
      await Promise.all([
        ...USER_SLICE_NAMES.map(readSlice),
        readSlice('catalog').catch(discardCatalog),
      ]);
      return { ...storedState };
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

function parseSlice(text: string): object | undefined {
  const [, stored] = attempt((): unknown => JSON.parse(text));
  return isPlainObject(stored) && isPlainObject(stored.state) ? stored.state : undefined;
}
