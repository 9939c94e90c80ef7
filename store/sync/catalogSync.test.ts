import { getDateFromToday } from '@/test/builders';
import { importCatalogLines, importMovies, importPerson, importTitle } from '@/test/serverClient';
import {
  applyFollowAction,
  createDevice,
  createDevicePair,
  dispatchAndWait,
  followEntries,
  listFeedItemIds,
  listSortedIds,
  restartDevice,
  syncDevice,
  waitUntilIdle,
} from '@/test/testDevice';

import { loadEntries, refreshCatalog } from './catalogSync';
import { ignoreApiError } from '../api/apiError';
import { selectFollowedEntries } from '../selectors/collection';
import { selectFollowedReleases, selectReleasesByDate } from '../selectors/releases';
import { entryViewed, selectItemsById } from '../slices/catalogSlice';
import { changePreferences } from '../thunks/preferences';
import { deleteAllData } from '../thunks/session';

const defaultDate = getDateFromToday(10);
const laterDate = getDateFromToday(20);
const regionalReleases = [
  { kind: 'theatrical', date: defaultDate },
  { kind: 'theatrical', date: laterDate, region: 'GB' },
];

function listCalendarDates({ store }) {
  return Object.keys(selectReleasesByDate(store.getState()));
}

async function viewEntry(device, { id }) {
  device.store.dispatch(entryViewed(id));
  await dispatchAndWait(device, loadEntries([id]));
}

async function importDirectedMovie(values = {}) {
  const director = await importPerson('director');
  const credits = [{ personId: director.id, role: 'director' }];
  return { director, movie: await importTitle({ credits, ...values }) };
}

describe('regional dates', () => {
  it('follow a region change, on this device and on a synced one', async () => {
    const [phone, tablet] = await createDevicePair();
    await followEntries(phone, [await importTitle({ releases: regionalReleases })]);
    await syncDevice(tablet);

    await dispatchAndWait(phone, changePreferences({ region: 'GB' }));
    await syncDevice(tablet);

    expect([phone, tablet].map(listCalendarDates)).toEqual([[laterDate], [laterDate]]);
  });

  it('fall back to the earliest region', async () => {
    const releases = [{ ...regionalReleases[0], region: 'JP' }, regionalReleases[1]];
    const device = await createDevice();

    await followEntries(device, [await importTitle({ releases })]);

    expect(selectFollowedReleases(device.store.getState())).toMatchObject([
      { release: { date: defaultDate, fallbackRegion: 'JP' } },
    ]);
  });

  it('ignore a late response for the previous region', async () => {
    const movie = await importTitle({ releases: regionalReleases });
    const device = await createDevice();
    const heldResponse = device.services.network.holdNextResponse(/lookup/);
    await followEntries(device, [movie]);
    const deliverResponse = await heldResponse;
    await dispatchAndWait(device, changePreferences({ region: 'GB' }));

    deliverResponse();
    await waitUntilIdle(device);

    expect(listCalendarDates(device)).toEqual([laterDate]);
  });

  it("are reloaded for a title that a person's works replaced in another region", async () => {
    const { director, movie } = await importDirectedMovie({ releases: regionalReleases });
    const device = await createDevice();
    await viewEntry(device, movie);
    await dispatchAndWait(device, changePreferences({ region: 'GB' }));
    await viewEntry(device, director);
    await dispatchAndWait(device, changePreferences({ region: 'US' }));

    await followEntries(device, [movie]);

    expect(listCalendarDates(device)).toEqual([defaultDate]);
  });
});

describe("a refresh of a followed director's works", () => {
  let device, movie;

  beforeEach(async () => {
    const entries = await importDirectedMovie();
    movie = entries.movie;
    device = await createDevice();
    await followEntries(device, [entries.director]);
  });

  it('picks up a moved date with the previous one', async () => {
    await importCatalogLines([{ ...movie, releaseDate: laterDate }]);

    await dispatchAndWait(device, refreshCatalog());

    expect(selectFollowedReleases(device.store.getState())).toMatchObject([
      { release: { date: laterDate, previousDate: defaultDate } },
    ]);
  });

  it('picks up a new work', async () => {
    const newMovie = await importTitle({ credits: movie.credits });

    await dispatchAndWait(device, refreshCatalog());

    expect(listFeedItemIds(device)).toEqual(listSortedIds([movie, newMovie]));
  });

  it('drops a work whose credit was removed', async () => {
    await importCatalogLines([{ ...movie, credits: [] }]);

    await dispatchAndWait(device, refreshCatalog());

    expect(listFeedItemIds(device)).toEqual([]);
  });
});

it('shows the title of a follow made offline before its lookup', async () => {
  const device = await createDevice({ networkMode: 'offline' });

  await followEntries(device, [await importTitle({ title: 'Salt Meridian' })]);

  expect(selectFollowedEntries(device.store.getState())).toMatchObject([
    { entry: { title: 'Salt Meridian' } },
  ]);
});

it("keeps at launch only what is followed, a followed person's work or recently viewed", async () => {
  const { director, movie: work } = await importDirectedMovie();
  const [followed, viewed, unfollowed] = await importMovies(3);
  const device = await createDevice();
  await followEntries(device, [director, followed, unfollowed]);
  await viewEntry(device, viewed);
  await applyFollowAction(device, 'unfollow', unfollowed);

  const { store } = await restartDevice(device, { networkMode: 'offline' });

  const actualIds = Object.keys(selectItemsById(store.getState())).sort();
  expect(actualIds).toEqual(listSortedIds([work, followed, viewed]));
});

it("splits a lookup at the server's limit of 500 ids", async () => {
  const device = await createDevice();
  const ids = Array.from({ length: 501 }, (_, index) => `unknown:${index}`);

  await dispatchAndWait(device, loadEntries(ids));

  expect(device.services.network.requests).toEqual(Array(2).fill('POST /catalog/lookup'));
});

it('caches no batch when the local data is cleared while another is in flight', async () => {
  const [cachedMovie, uncachedMovie] = await importMovies(2);
  const device = await createDevice();
  await followEntries(device, [cachedMovie]);
  device.services.server.http.interceptors.request.use((request) =>
    request.data.ids.includes(cachedMovie.id) ? new Promise(() => {}) : request,
  );
  device.store.dispatch(loadEntries([cachedMovie.id, uncachedMovie.id])).catch(ignoreApiError);
  await waitUntilIdle(device);

  await dispatchAndWait(device, deleteAllData());

  expect(selectItemsById(device.store.getState())).toEqual({});
});
