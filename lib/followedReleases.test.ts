import {
  buildCatalog,
  buildItem,
  buildItemFollow,
  buildPerson,
  buildPersonFollow,
} from '@/test/builders';

import { listFollowedReleases } from './followedReleases';

// releaseCases.test.ts covers the rules that the server shares.

const movie = buildItem({ releaseDate: '2027-03-19' });
const director = buildPerson({ workIds: [movie.id] });
const catalog = buildCatalog([movie], [director]);

it('names the person through whom a title is followed', () => {
  const [actual] = listFollowedReleases([buildPersonFollow(director)], catalog);

  expect(actual.viaPerson).toBe(director);
});

it('names no person for a title that is also followed directly', () => {
  const follows = [buildPersonFollow(director), buildItemFollow(movie)];

  expect(listFollowedReleases(follows, catalog).map((row) => row.viaPerson)).toEqual([undefined]);
});

it("omits a person's undated work", () => {
  const undatedCatalog = buildCatalog([buildItem({ id: movie.id })], [director]);

  expect(listFollowedReleases([buildPersonFollow(director)], undatedCatalog)).toEqual([]);
});

it("yields a person's work whose year began before the follow", () => {
  const work = buildItem({ id: movie.id, releaseDate: '2027-01-01', releaseDatePrecision: 'year' });
  const follow = buildPersonFollow(director, { createdAt: '2027-06-15T12:00:00Z' });

  expect(listFollowedReleases([follow], buildCatalog([work], [director]))).toHaveLength(1);
});

it('yields nothing for a follow whose catalog data has not arrived', () => {
  expect(listFollowedReleases([buildItemFollow(movie)], buildCatalog([]))).toEqual([]);
});
