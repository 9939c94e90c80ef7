import { categoryByMediaType } from '@/constants/media';
import type { MediaItem, Person, Release } from '@/lib/api.gen';
import { type Catalog, summarizePerson } from '@/lib/catalog';
import { addCalendarDays, getLocalDate } from '@/lib/dates';
import { type Follow, getFollowTarget } from '@/lib/follows';

const TIMESTAMP = '2020-01-15T12:00:00.000Z';

const releaseKindByMediaType = {
  movie: 'theatrical',
  tv: 'episode',
  album: 'album',
  game: 'game',
  book: 'book',
} as const;

const followDefaults = {
  state: 'active',
  origin: 'manual',
  notify: true,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
} as const;

let sequenceNumber = 0;

/** Returns the device's date `dayCount` days from now. */
export function getDateFromToday(dayCount: number) {
  return addCalendarDays(getLocalDate(Date.now()), dayCount);
}

/** A movie by default. Without `releases`, it has one release from `releaseDate`. */
export function buildItem(values: Partial<MediaItem> = {}): MediaItem {
  const { type = 'movie', releaseDate: date } = values;
  const precision = values.releaseDatePrecision ?? (date ? 'day' : 'unknown');
  sequenceNumber += 1;
  return {
    id: `${type}:${sequenceNumber}`,
    type,
    title: `Title ${sequenceNumber}`,
    releaseDatePrecision: precision,
    releases: [{ kind: releaseKindByMediaType[type], date, precision }],
    credits: [],
    externalLinks: { imdb: 'https://imdb.example/title', tmdb: 'https://tmdb.example/title' },
    updatedAt: TIMESTAMP,
    ...values,
  };
}

export function buildEpisode(season: number, episode: number, date: string): Release {
  return { kind: 'episode', precision: 'day', season, episode, date };
}

export function buildPerson(values: Partial<Person> = {}): Person {
  sequenceNumber += 1;
  return {
    id: `person:${sequenceNumber}`,
    name: `Person ${sequenceNumber}`,
    role: 'director',
    workIds: [],
    ...values,
  };
}

export function buildCatalog(items: MediaItem[], people: Person[] = []): Catalog {
  return {
    itemsById: Object.fromEntries(items.map((item) => [item.id, item])),
    peopleById: Object.fromEntries(people.map((person) => [person.id, person])),
  };
}

export function buildItemFollow(item: MediaItem, values: Partial<Follow> = {}): Follow {
  const category = categoryByMediaType[item.type];
  return { targetKind: 'item', targetId: item.id, category, ...followDefaults, ...values };
}

export function buildPersonFollow(person: Person, values: Partial<Follow> = {}): Follow {
  return { ...getFollowTarget(summarizePerson(person)), ...followDefaults, ...values };
}
