import { weakMapMemoize } from '@reduxjs/toolkit';

import type {
  Credit,
  EntrySummary,
  EntryType,
  MediaItem,
  MediaType,
  Person,
  PersonRole,
} from './api.gen';

/** The titles and people saved on the device. */
export interface Catalog {
  itemsById: Record<string, MediaItem>;
  peopleById: Record<string, Person>;
}

const mediaTypesByRole: Record<PersonRole, [MediaType, ...MediaType[]]> = {
  director: ['movie', 'tv'],
  actor: ['movie', 'tv'],
  author: ['book'],
  musician: ['album'],
};

/** Tells whether `text` has the form `source:externalId`. */
export function isCatalogId(text: string): boolean {
  return text.includes(':') && text.length <= 128;
}

export function listWorks(person: Person, catalog: Pick<Catalog, 'itemsById'>): MediaItem[] {
  return person.workIds.map((id) => catalog.itemsById[id]).filter((work) => work !== undefined);
}

/** Lists the type of a title, or the types that a person works in, the usual one first. */
export function listEntryMediaTypes(entry: EntrySummary): [MediaType, ...MediaType[]] {
  return entry.type === 'person' ? mediaTypesByRole[entry.role ?? 'actor'] : [entry.type];
}

/** Actors and directors count toward Movies or TV, as the user chooses. */
export function hasCategoryChoice(entry: EntrySummary): boolean {
  return listEntryMediaTypes(entry).length > 1;
}

export function matchesTypeFilter(entry: EntrySummary, type: EntryType | undefined): boolean {
  if (!type) return true;
  return type === 'person' ? entry.type === 'person' : listEntryMediaTypes(entry).includes(type);
}

export const summarizeItem = weakMapMemoize((item: MediaItem): EntrySummary => ({
  id: item.id,
  type: item.type,
  title: item.title,
  posterUrl: item.posterUrl,
  creatorName: item.credits[0]?.name,
  releaseDate: item.releaseDate,
  releaseDatePrecision: item.releaseDatePrecision,
}));

export const summarizePerson = weakMapMemoize((person: Omit<Person, 'workIds'>): EntrySummary => ({
  id: person.id,
  type: 'person',
  title: person.name,
  posterUrl: person.imageUrl,
  role: person.role,
}));

export function summarizeCredit(credit: Credit): EntrySummary {
  return summarizePerson({ ...credit, id: credit.personId, role: credit.primaryRole });
}
