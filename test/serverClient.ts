import { randomUUID } from 'node:crypto';

import { create as createAxios } from 'axios';

import type { EntrySummary } from '@/lib/api.gen';

import { getDateFromToday } from './builders';

/** The dev server that every test file shares. Tests use ids and emails of their own. */
export const serverUrl = process.env.TEST_SERVER_URL as string;

/** Reaches the server whatever a device's network does. */
export const serverClient = createAxios({ baseURL: serverUrl, adapter: 'http', proxy: false });

export function createUniqueId(source = 'test') {
  return `${source}:${randomUUID()}`;
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export function buildAuthorization(sessionToken: string | null) {
  return { headers: { Authorization: `Bearer ${sessionToken}` } };
}

/** Returns the latest code that the server would have mailed to `email`. */
export async function readEmailCode(email: string): Promise<string> {
  return (await serverClient.get('/dev/email-code', { params: { email } })).data.code;
}

export async function requestEmailCode(email: string) {
  await serverClient.post('/auth/email/code', { email });
  return readEmailCode(email);
}

/** Upserts records in the format of a catalog file. */
export async function importCatalogLines(records: object[]) {
  const lines = records.map((record) => JSON.stringify(record)).join('\n');
  const { status, data } = await serverClient.post('/dev/catalog', lines, { validateStatus: null });
  if (status !== 200) throw new Error(`catalog import failed: ${JSON.stringify(data)}`);
}

/** Imports titles, by default movies that come out in 10 days. Each result is also its catalog line. */
export async function importTitles(valuesList: object[]) {
  const titles = valuesList.map((values): EntrySummary => ({
    id: createUniqueId(),
    type: 'movie',
    title: 'Test Title',
    releaseDate: getDateFromToday(10),
    releaseDatePrecision: 'day',
    ...values,
  }));
  await importCatalogLines(titles);
  return titles;
}

export async function importTitle(values: object = {}) {
  const [title] = await importTitles([values]);
  return title as EntrySummary;
}

export function importMovies(movieCount: number) {
  return importTitles(Array.from({ length: movieCount }, () => ({})));
}

export async function importPerson(role: EntrySummary['role'], name = 'Test Person') {
  const id = createUniqueId('person');
  await importCatalogLines([{ id, type: 'person', name, role }]);
  return { id, type: 'person', title: name, role } satisfies EntrySummary;
}
