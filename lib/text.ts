import { deburr } from 'es-toolkit';

/** Tells whether `text` contains `filterText`, ignoring case, accents, apostrophes and outer spaces. */
export function matchesFilterText(text: string, filterText: string): boolean {
  return normalizeText(text).includes(normalizeText(filterText));
}

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/['’]/g, '').trim();
}

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function getFirstLetter(text: string): string {
  return Array.from(text)[0]?.toUpperCase() ?? '';
}

/** Returns the first letters of the first and last words of `name`. */
export function getMonogram(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return getFirstLetter(firstWord) + getFirstLetter(otherWords.at(-1) ?? '');
}

export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

/** Picks the same element of `options` for the same `key` on every device. */
export function pickByHash<Options extends readonly [unknown, ...unknown[]]>(
  options: Options,
  key: string,
): Options[number] {
  let hash = 0;
  for (const character of key) hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003;
  return options[hash % options.length] ?? options[0];
}
