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
      extraOptions: { requiredField: 'status' },
    }),
    getChanges: build.mutation<SyncResult, { since?: number }>({
      query: (params) => ({ url: '/sync', params }),
      extraOptions: { requiredField: 'cursor' },
    }),
    saveFollow: build.mutation<Follow, FollowInput>({
      query: (data) => ({ method: 'POST', url: '/follows', data }),
      extraOptions: { requiredField: 'targetId' },
    }),
    deleteFollow: build.mutation<Follow, Pick<Follow, 'id' | 'updatedAt'>>({
      query: ({ id, updatedAt }) => ({
        method: 'DELETE',
        url: `/follows/${id}`,
        params: { updatedAt },
      }),
      extraOptions: { requiredField: 'targetId' },
    }),
    mergeFollows: build.mutation<MergeResult, MergeRequest>({
      query: (data) => ({ method: 'POST', url: '/follows/merge', data }),
      extraOptions: { requiredField: 'rejectedFollows' },
    }),
    savePreferences: build.mutation<Preferences, Preferences>({
      query: (data) => ({ method: 'PUT', url: '/preferences', data }),
      extraOptions: { requiredField: 'feedTypes' },
    }),
    deleteDeviceToken: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/device-token' }),
    }),
  }),
}).endpoints;
