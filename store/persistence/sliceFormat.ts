import { attempt, isPlainObject } from 'es-toolkit';

/** Stored with each slice. A change to a slice's shape raises it and adds a migration to parseSlice. */
const FORMAT_VERSION = 1;

export function serializeSlice(state: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, state });
}

/** Returns undefined unless `text` has the current version and the top-level fields of `initialState`. */
export function parseSlice(text: string, initialState: object): object | undefined {
  const [, stored] = attempt((): unknown => JSON.parse(text));
  if (!isPlainObject(stored) || stored.version !== FORMAT_VERSION) return undefined;

  const state: unknown = stored.state;
  if (!isPlainObject(state)) return undefined;
  const hasEveryField = Object.entries(initialState).every(
    ([name, value]) => value === null || getJsonType(state[name]) === getJsonType(value),
  );
  return hasEveryField ? state : undefined;
}

function getJsonType(value: unknown): string {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}
