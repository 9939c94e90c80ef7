import { readFileSync } from 'node:fs';
import path from 'node:path';

import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';

import type { EntrySummary, FollowInput } from '@/lib/api.gen';
import { getFollowTarget } from '@/lib/follows';

const CATALOG_PATH = path.join(__dirname, '../../server/dev/samplecatalog/catalog.jsonl');

const entries: EntrySummary[] = readFileSync(CATALOG_PATH, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))
  .map((record) => ({ ...record, title: record.title ?? record.name }));

export const LONG_TITLE =
  'The Remarkable and Mostly True Account of How Mrs. Pemberton Stole a Lighthouse and Sailed It All the Way Home to Norway';

export const TEN_MOVIES = [
  'Amélie',
  'It Chapter Two',
  'Inside Out',
  '1917',
  'Skyfall',
  'WALL·E',
  'Finding Nemo',
  'Interstellar',
  'Inception',
  'A Very Long Engagement',
];

export const SAMPLE_PLAYLIST_URL = 'https://www.deezer.com/playlist/1001';

/** The title or name of a sample entry, alone or with the values of its follow. */
export type SampleFollow = string | ({ title: string } & Partial<FollowInput>);

/** Returns the first entry with `title`: for "Dune", the movie. */
function findEntry(title: string) {
  const entry = entries.find((candidate) => candidate.title === title);
  if (!entry) throw new Error(`the sample catalog has no entry with title "${title}"`);
  return entry;
}

export function getDetailPath(title: string) {
  const { id, type } = findEntry(title);
  return `/${type === 'person' ? 'person' : 'title'}/${encodeURIComponent(id)}`;
}

export function buildFollow(follow: SampleFollow): FollowInput {
  const { title, ...values } = typeof follow === 'string' ? { title: follow } : follow;
  const now = new Date().toISOString();
  return {
    ...getFollowTarget(findEntry(title)),
    state: 'active',
    notify: true,
    createdAt: now,
    updatedAt: now,
    ...values,
  };
}

/** The sample dates are relative to today, so tests name a day by its distance from today. */
export function getLocalTime(dayOffset: number, hour = 0) {
  return setHours(addDays(startOfToday(), dayOffset), hour);
}

export function formatDay(dayOffset: number, pattern = 'EEEE, MMMM d') {
  return format(getLocalTime(dayOffset), pattern);
}
