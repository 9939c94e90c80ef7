import countryNames from 'countries-list/minimal/countries.en.min.json';
import { deburr, sortBy } from 'es-toolkit';

import { matchesFilterText } from './text';

export interface Region {
  code: string;
  name: string;
}

export const DEFAULT_REGION = 'US';

const namesByCode: Record<string, string> = countryNames;

/** Abbreviations that people type and that are not ISO 3166-1 alpha-2 codes. */
const codesByAbbreviation: Record<string, string> = { UK: 'GB', USA: 'US', UAE: 'AE' };

export function isRegionCode(code: string): boolean {
  return code in namesByCode;
}

export function getRegionName(code: string): string {
  return namesByCode[code] ?? code;
}

/** Lists the regions whose code or name matches `filterText`: `firstCode`, then by name. */
export function listRegions(filterText: string, firstCode: string): Region[] {
  const abbreviation = filterText.trim().toUpperCase();
  const typedCode = codesByAbbreviation[abbreviation] ?? abbreviation;
  const regions = Object.entries(namesByCode)
    .map(([code, name]) => ({ code, name }))
    .filter(({ code, name }) => code === typedCode || matchesFilterText(name, filterText));
  return sortBy(regions, [
    ({ code }) => code !== typedCode,
    ({ code }) => code !== firstCode,
    ({ name }) => deburr(name),
  ]);
}
