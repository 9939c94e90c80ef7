import { FREE_FOLLOW_LIMIT } from '@/constants/limits';
import { categoryByMediaType } from '@/constants/media';

import type { EntrySummary, EntryType, Follow as ServerFollow } from './api.gen';
import { listEntryMediaTypes } from './catalog';

/** A follow has an `id` once the server has stored it. The app identifies it by `targetId`. */
export type Follow = Omit<ServerFollow, 'id'> & { id?: string };

export type FollowTarget = Pick<Follow, 'targetKind' | 'targetId' | 'category'>;

export type FollowValues = Partial<Pick<Follow, 'category' | 'state' | 'notify' | 'createdAt'>> & {
  isDeletion?: boolean;
};

/** What a user action asks for. An absent field keeps its current or default value. */
export type FollowChange = FollowTarget & FollowValues;

/** Why the free tier does not allow a change. */
export type FollowRestriction = 'limit' | 'complete' | 'hide' | 'mute';

/** `contextType` is the Search filter or the title that led to `entry`. It decides an actor's or director's category. */
export function getFollowTarget(entry: EntrySummary, contextType?: EntryType): FollowTarget {
  const mediaTypes = listEntryMediaTypes(entry);
  const mediaType = mediaTypes.find((type) => type === contextType) ?? mediaTypes[0];
  return {
    targetKind: entry.type === 'person' ? 'person' : 'item',
    targetId: entry.id,
    category: categoryByMediaType[mediaType],
  };
}

/** Returns `nowMs` as a timestamp, moved past `replacedTimestamp` so that the change wins over that record. */
export function createChangeTimestamp(nowMs: number, replacedTimestamp?: string): string {
  const earliestMs = replacedTimestamp ? Date.parse(replacedTimestamp) + 1 : 0;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

export function applyFollowChange(
  current: Follow | undefined,
  change: FollowChange,
  nowMs: number,
): Follow {
  const { isDeletion, ...values } = change;
  const updatedAt = createChangeTimestamp(nowMs, current?.updatedAt);
  const liveFollow = current?.deletedAt ? undefined : current;
  return {
    state: 'active',
    origin: 'manual',
    notify: true,
    createdAt: updatedAt,
    ...liveFollow,
    ...values,
    updatedAt,
    ...(isDeletion && { deletedAt: updatedAt }),
  };
}

/** Returns the values that bring back `previous`, the live follow before a change. */
export function getUndoValues(previous: Follow | undefined): FollowValues {
  if (!previous) return { isDeletion: true };
  const { category, state, notify, createdAt } = previous;
  return { category, state, notify, createdAt };
}

/** Checks the transition, not the value: a follow that was hidden before a downgrade may stay hidden. */
export function findFreeTierRestriction(
  current: Follow | undefined,
  next: Follow,
  liveFollows: readonly Follow[],
): FollowRestriction | undefined {
  if (next.deletedAt) return undefined;

  // An undone unfollow keeps its createdAt and continues the deleted record. A refollow starts anew.
  const isContinued = current && Date.parse(current.createdAt) === Date.parse(next.createdAt);
  const previous = isContinued ? current : { state: 'active', notify: true };
  if (next.state === 'completed' && previous.state !== 'completed') return 'complete';
  if (next.state === 'hidden' && previous.state !== 'hidden') return 'hide';
  if (!next.notify && previous.notify) return 'mute';

  const isAlreadyCounted = current && !current.deletedAt && current.category === next.category;
  const followCount = liveFollows.filter((follow) => follow.category === next.category).length;
  return !isAlreadyCounted && followCount >= FREE_FOLLOW_LIMIT ? 'limit' : undefined;
}
