import { keyBy } from 'es-toolkit';

import { buildFollow, type SampleFollow } from './sampleCatalog';
import type { Member } from './serverApi';

export interface LaunchOptions {
  member?: Member;
  guestFollows?: SampleFollow[];
  /** See dev/README.md. */
  previewOptions?: Record<string, string>;
}

/** Returns the localStorage entries of a device that an earlier run of the app left in this state. */
export function buildInitialStorage({ member, guestFollows, previewOptions = {} }: LaunchOptions) {
  const storage: Record<string, string> = {};

  function writeSlice(name: string, state: object) {
    storage[`dueout/${name}/0`] = JSON.stringify({ version: 1, state });
  }

  for (const [name, value] of Object.entries(previewOptions)) storage[`dev/${name}`] = value;

  if (member) {
    storage['dev/sessionToken'] = member.session.token;
    writeSlice('session', {
      user: member.session.user,
      isExpired: false,
      clockOffsetMs: 0,
      isRemotePushActive: false,
      deviceRegistration: null,
      wishlistSyncDate: null,
    });
  }
  if (guestFollows) {
    const follows = guestFollows.map((follow) => ({ ...buildFollow(follow), origin: 'manual' }));
    writeSlice('follows', { savedByTargetId: keyBy(follows, (follow) => follow.targetId) });
  }
  return storage;
}
