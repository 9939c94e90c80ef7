import type {
  Follow,
  FollowInput,
  Health,
  MergeRequest,
  MergeResult,
  Preferences,
  SyncResult,
} from '@/lib/api.gen';

import { serverApi } from './serverApi';

/** Results go into the slices, so the reads are mutations too: RTK Query neither caches nor shares those. */
export const syncEndpoints = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.mutation<Health, void>({
      query: () => ({ url: '/healthz' }),
    }),
    getChanges: build.mutation<SyncResult, { since?: number }>({
      query: (params) => ({ url: '/sync', params }),
    }),
    saveFollow: build.mutation<Follow, FollowInput>({
      query: (data) => ({ method: 'POST', url: '/follows', data }),
    }),
    deleteFollow: build.mutation<Follow, Pick<Follow, 'id' | 'updatedAt'>>({
      query: ({ id, updatedAt }) => ({
        method: 'DELETE',
        url: `/follows/${id}`,
        params: { updatedAt },
      }),
    }),
    mergeFollows: build.mutation<MergeResult, MergeRequest>({
      query: (data) => ({ method: 'POST', url: '/follows/merge', data }),
    }),
    savePreferences: build.mutation<Preferences, Preferences>({
      query: (data) => ({ method: 'PUT', url: '/preferences', data }),
    }),
    deleteDeviceToken: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/device-token' }),
    }),
  }),
}).endpoints;
