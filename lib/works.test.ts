import { mapValues } from 'es-toolkit';

import { buildItem } from '@/test/builders';

import { groupWorksByTiming } from './works';

it("groups a person's works by timing, undated ones included", () => {
  const works = [undefined, '2026-11-01', '2026-12-01', '2027-03-19', '2027-01-08'].map(
    (releaseDate) => buildItem({ releaseDate }),
  );

  const groups = groupWorksByTiming(works, '2027-01-08');

  expect(mapValues(groups, (releases) => releases.map((release) => release.date))).toEqual({
    upcoming: ['2027-01-08', '2027-03-19'],
    later: [undefined],
    released: ['2026-12-01', '2026-11-01'],
  });
});
