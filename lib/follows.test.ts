import { range } from 'es-toolkit';

import { buildItem, buildItemFollow, buildPerson, buildPersonFollow } from '@/test/builders';

import { summarizeItem, summarizePerson } from './catalog';
import {
  applyFollowChange,
  createChangeTimestamp,
  findFreeTierRestriction,
  getFollowTarget,
  getUndoValues,
} from './follows';

const now = '2027-01-08T12:00:00.000Z';
const deletedAt = '2027-01-01T00:00:00.000Z';
const director = buildPerson();

function applyValues(current, values) {
  const change = { ...getFollowTarget(summarizePerson(director)), ...values };
  return applyFollowChange(current, change, Date.parse(now));
}

describe('the category of a follow', () => {
  it.each([
    ['director', undefined, 'movie'],
    ['actor', 'person', 'movie'],
    ['actor', 'tv', 'tv'],
    ['director', 'tv', 'tv'],
    ['author', 'tv', 'book'],
    ['musician', 'movie', 'music'],
  ] as const)('for role %s and context %s is %s', (role, contextType, expected) => {
    const entry = summarizePerson(buildPerson({ role }));

    expect(getFollowTarget(entry, contextType).category).toBe(expected);
  });

  it('for a title ignores the context', () => {
    const entry = summarizeItem(buildItem({ type: 'album' }));

    expect(getFollowTarget(entry, 'tv').category).toBe('music');
  });
});

describe('a change', () => {
  const deleted = buildPersonFollow(director, { state: 'hidden', notify: false, deletedAt });

  it('is stamped later than the record that it replaces', () => {
    const actual = createChangeTimestamp(Date.parse(now), '2028-01-01T00:00:00Z');

    expect(actual).toBe('2028-01-01T00:00:00.001Z');
  });

  it('resets createdAt, state and mute on a refollow', () => {
    const actual = applyValues(deleted, {});

    expect(actual).toEqual(buildPersonFollow(director, { createdAt: now, updatedAt: now }));
  });

  it('keeps createdAt, state and mute on an undone unfollow', () => {
    const actual = applyValues(deleted, getUndoValues(deleted));

    expect(actual).toEqual({ ...deleted, deletedAt: undefined, updatedAt: now });
  });
});

describe('the free tier with 10 movie and 10 TV follows', () => {
  const liveFollows = range(20).map((index) =>
    buildItemFollow(buildItem({ type: index < 10 ? 'movie' : 'tv' })),
  );
  const active = buildPersonFollow(director);
  const deleted = { ...active, deletedAt };
  const hiddenAndMuted = { ...active, state: 'hidden', notify: false };

  it.each([
    ['a new follow', 'limit', undefined, {}],
    ['a refollow', 'limit', deleted, {}],
    ['an undone unfollow', 'limit', deleted, getUndoValues(active)],
    ['a category change', 'limit', active, { category: 'tv' }],
    ['completing', 'complete', active, { state: 'completed' }],
    ['hiding', 'hide', active, { state: 'hidden' }],
    ['muting', 'mute', active, { notify: false }],
  ])('refuses %s with restriction %s', (_, expected, current, values) => {
    const next = applyValues(current, values);

    expect(findFreeTierRestriction(current, next, liveFollows)).toBe(expected);
  });

  it.each([
    ['a follow in another category', undefined, { category: 'music' }],
    ['restoring a follow that stays muted', hiddenAndMuted, { state: 'active' }],
    ['unmuting a follow that stays hidden', hiddenAndMuted, { notify: true }],
    ['unfollowing', hiddenAndMuted, { isDeletion: true }],
  ])('allows %s', (_, current, values) => {
    const next = applyValues(current, values);

    expect(findFreeTierRestriction(current, next, liveFollows)).toBeUndefined();
  });
});
