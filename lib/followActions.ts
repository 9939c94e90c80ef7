import type { EntrySummary } from './api.gen';
import { hasCategoryChoice } from './catalog';
import type { Follow, FollowValues } from './follows';

export const followActionValues = {
  follow: {},
  unfollow: { isDeletion: true },
  complete: { state: 'completed' },
  hide: { state: 'hidden' },
  restore: { state: 'active' },
  mute: { notify: false },
  unmute: { notify: true },
  moveToMovies: { category: 'movie' },
  moveToTv: { category: 'tv' },
} as const satisfies Record<string, FollowValues>;

export type FollowAction = keyof typeof followActionValues;

/** `follow` is absent for a title that is in the feed only through a person, or not at all. */
export function listSwipeActions(entry: EntrySummary, follow: Follow | undefined): FollowAction[] {
  return [...listStateActions(entry, follow), follow ? 'unfollow' : 'follow'];
}

/** Includes every swipe action. */
export function listMenuActions(entry: EntrySummary, follow: Follow | undefined): FollowAction[] {
  if (!follow && entry.type === 'person') return ['follow'];
  if (follow && follow.state !== 'active') return listSwipeActions(entry, follow);

  const actions: FollowAction[] = [follow?.notify === false ? 'unmute' : 'mute'];
  if (hasCategoryChoice(entry)) {
    actions.push(follow?.category === 'tv' ? 'moveToMovies' : 'moveToTv');
  }
  return [...actions, ...listSwipeActions(entry, follow)];
}

function listStateActions(entry: EntrySummary, follow: Follow | undefined): FollowAction[] {
  if (follow && follow.state !== 'active') return ['restore'];
  return entry.type === 'person' ? ['hide'] : ['complete', 'hide'];
}
