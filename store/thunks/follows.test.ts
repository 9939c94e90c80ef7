import { importMovies, importPerson, importTitle } from '@/test/serverClient';
import {
  applyFollowAction,
  createDevice,
  createMemberDevice,
  createPremiumDevice,
  dispatchAndWait,
  fetchServerFollowedIds,
  fetchServerFollows,
  followEntries,
  listFeedItemIds,
  listFollowedIds,
  listSortedIds,
  restartDevice,
  setTier,
  signIn,
  syncDevice,
} from '@/test/testDevice';

import { changeEntryFollow, changeFollow } from './follows';
import { selectEntriesByCategory } from '../selectors/collection';
import { selectLiveFollow } from '../selectors/follows';
import { selectReleasesByDate } from '../selectors/releases';
import { paywallRequested, selectPaywallRequest } from '../slices/paywallSlice';

let movies;

beforeAll(async () => {
  movies = await importMovies(12);
});

describe.each([
  ['a guest', createDevice],
  ['a free member', createMemberDevice],
])('%s with 10 movie follows', (_, createUserDevice) => {
  let device;

  beforeEach(async () => {
    device = await createUserDevice();
    await followEntries(device, movies.slice(0, 10));
  });

  it('cannot follow an 11th movie', async () => {
    const { restriction } = await applyFollowAction(device, 'follow', movies[10]);

    expect(restriction).toBe('limit');
    expect(listFollowedIds(await restartDevice(device))).toHaveLength(10);
  });

  it('can follow a musician', async () => {
    const musician = await importPerson('musician');

    await followEntries(device, [musician]);

    expect(listFollowedIds(device)).toContain(musician.id);
  });
});

it("completes a guest's refused follow after sign-in and purchase", async () => {
  const device = await createDevice();
  await followEntries(device, movies.slice(0, 10));
  const { change } = await applyFollowAction(device, 'follow', movies[10]);
  device.store.dispatch(paywallRequested({ reason: 'limit', entry: movies[10], change }));
  await signIn(device);
  await device.services.billing.purchase();
  await syncDevice(device);

  await dispatchAndWait(device, changeFollow(selectPaywallRequest(device.store.getState()).change));

  expect(await fetchServerFollowedIds(device)).toEqual(listSortedIds(movies.slice(0, 11)));
});

it('moves a director from Movies to TV on the server', async () => {
  const director = await importPerson('director');
  const device = await createMemberDevice();
  await followEntries(device, [director]);

  await applyFollowAction(device, 'moveToTv', director);

  expect(await fetchServerFollows(device)).toMatchObject([{ category: 'tv' }]);
});

describe('a premium member', () => {
  it('sees a completed title in Collection only', async () => {
    const device = await createPremiumDevice();
    await followEntries(device, [movies[0]]);

    await applyFollowAction(device, 'complete', movies[0]);

    const state = device.store.getState();
    expect(listFeedItemIds(device)).toEqual([]);
    expect(selectReleasesByDate(state)).toEqual({});
    expect(selectEntriesByCategory(state).movie).toMatchObject([
      { follow: { state: 'completed' } },
    ]);
  });

  describe("who hides a followed director's movie", () => {
    let device, director, movie, undoValues;

    beforeEach(async () => {
      director = await importPerson('director');
      movie = await importTitle({ credits: [{ personId: director.id, role: 'director' }] });
      device = await createPremiumDevice();
      await followEntries(device, [director]);
      ({ undoValues } = await applyFollowAction(device, 'hide', movie));
    });

    it('gets a hidden follow of the movie, which leaves the feed', async () => {
      expect(await fetchServerFollows(device)).toContainEqual(
        expect.objectContaining({ targetId: movie.id, state: 'hidden' }),
      );
      expect(listFeedItemIds(device)).toEqual([]);
    });

    it('removes that follow with Undo', async () => {
      await dispatchAndWait(device, changeEntryFollow(movie, undoValues));

      expect(await fetchServerFollowedIds(device)).toEqual([director.id]);
      expect(listFeedItemIds(device)).toEqual([movie.id]);
    });
  });
});

describe('a downgrade with 11 movie follows, one hidden and muted', () => {
  let device;

  beforeEach(async () => {
    device = await createPremiumDevice();
    await followEntries(device, movies.slice(0, 11));
    await applyFollowAction(device, 'mute', movies[0]);
    await applyFollowAction(device, 'hide', movies[0]);
    await setTier(device, 'free');
  });

  it('keeps the follows and their states', () => {
    expect(listFollowedIds(device)).toHaveLength(11);
    expect(selectLiveFollow(device.store.getState(), movies[0].id).state).toBe('hidden');
  });

  it.each([
    ['restore', { state: 'active', notify: false }],
    ['unmute', { state: 'hidden', notify: true }],
  ] as const)('allows %s', async (action, expected) => {
    await applyFollowAction(device, action, movies[0]);

    expect(await fetchServerFollows(device)).toContainEqual(expect.objectContaining(expected));
  });

  it.each([
    [1, 'limit'],
    [2, undefined],
  ])('after %i unfollows, gives a new follow the restriction %s', async (count, expected) => {
    for (const movie of movies.slice(1, 1 + count)) {
      await applyFollowAction(device, 'unfollow', movie);
    }

    const { restriction } = await applyFollowAction(device, 'follow', movies[11]);

    expect(restriction).toBe(expected);
    expect(await fetchServerFollowedIds(device)).toHaveLength(10);
  });
});
