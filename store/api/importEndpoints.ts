import type {
  ImportJob,
  ImportRequest,
  ImportSelection,
  ImportSummary,
  Wishlist,
  WishlistSettings,
} from '@/lib/api.gen';

import { serverApi } from './serverApi';

const importApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    startImport: build.mutation<ImportJob, ImportRequest>({
      query: (data) => ({ method: 'POST', url: '/imports', data }),
    }),
    getImport: build.query<ImportJob, string>({
      query: (jobId) => ({ url: `/imports/${encodeURIComponent(jobId)}` }),
    }),
    followImportSelection: build.mutation<ImportSummary, ImportSelection & { jobId: string }>({
      query: ({ jobId, ...data }) => ({ method: 'POST', url: `/imports/${jobId}/follows`, data }),
    }),
    getWishlist: build.query<Wishlist, void>({
      query: () => ({ url: '/wishlist' }),
      providesTags: ['Wishlist'],
    }),
    saveWishlistSettings: build.mutation<Wishlist, WishlistSettings>({
      query: (data) => ({ method: 'PUT', url: '/wishlist', data }),
      invalidatesTags: ['Wishlist'],
    }),
    startWishlistSync: build.mutation<null, void>({
      query: () => ({ method: 'POST', url: '/wishlist/sync' }),
    }),
  }),
});

export const {
  endpoints: importEndpoints,
  useGetImportQuery,
  useFollowImportSelectionMutation,
  useGetWishlistQuery,
  useSaveWishlistSettingsMutation,
} = importApi;
