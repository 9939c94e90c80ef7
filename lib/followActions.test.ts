import { buildItem, buildItemFollow, buildPerson, buildPersonFollow } from '@/test/builders';

import { summarizeItem, summarizePerson } from './catalog';
import { listMenuActions } from './followActions';

it.each([
  ['no follow', undefined, ['mute', 'complete', 'hide', 'follow']],
  ['an active follow', {}, ['mute', 'complete', 'hide', 'unfollow']],
  ['a muted follow', { notify: false }, ['unmute', 'complete', 'hide', 'unfollow']],
  ['a hidden follow', { state: 'hidden' }, ['restore', 'unfollow']],
])('lists the actions for a title with %s', (_, values, expected) => {
  const movie = buildItem();
  const follow = values && buildItemFollow(movie, values);

  expect(listMenuActions(summarizeItem(movie), follow)).toEqual(expected);
});

it.each([
  ['director', ['mute', 'moveToTv', 'hide', 'unfollow']],
  ['author', ['mute', 'hide', 'unfollow']],
] as const)('lists the actions for a followed %s', (role, expected) => {
  const person = buildPerson({ role });

  expect(listMenuActions(summarizePerson(person), buildPersonFollow(person))).toEqual(expected);
});
