import {
  buildCatalog,
  buildItem,
  buildItemFollow,
  buildPerson,
  buildPersonFollow,
  getDateFromToday,
} from '@/test/builders';

import { selectFollowedEntries } from './collection';
import { rootReducer } from '../rootReducer';
import { guestFollowChanged } from '../slices/followsSlice';

it('orders follows by next release, then undated titles, then released titles by name', () => {
  const work = buildItem({ releaseDate: getDateFromToday(5) });
  const director = buildPerson({ name: 'Director', workIds: [work.id] });
  const items = [
    buildItem({ title: 'Zeta', releaseDate: getDateFromToday(-1) }),
    buildItem({ title: 'alpha', releaseDate: getDateFromToday(-9) }),
    buildItem({ title: 'Undated' }),
    buildItem({ title: 'Later', releaseDate: getDateFromToday(9) }),
    buildItem({ title: 'Sooner', releaseDate: getDateFromToday(1) }),
  ];
  const follows = [...items.map((item) => buildItemFollow(item)), buildPersonFollow(director)];
  const state = follows.map(guestFollowChanged).reduce(rootReducer, undefined);
  const catalog = { ...state.catalog, ...buildCatalog([...items, work], [director]) };

  const actual = selectFollowedEntries({ ...state, catalog }).map(({ entry }) => entry.title);

  expect(actual).toEqual(['Sooner', 'Director', 'Later', 'Undated', 'alpha', 'Zeta']);
});
