import type {
  EntrySummaryList,
  LookupRequest,
  LookupResult,
  operations,
  ProviderList,
} from '@/lib/api.gen';

import { serverApi } from './serverApi';

type QueryParameters<Name extends keyof operations> = operations[Name]['parameters']['query'];

const catalogApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    searchCatalog: build.query<EntrySummaryList, QueryParameters<'searchCatalog'>>({
      query: (params) => ({ url: '/search', params }),
    }),
    listUpcoming: build.query<EntrySummaryList, QueryParameters<'listUpcoming'>>({
      query: (params) => ({ url: '/catalog/upcoming', params }),
    }),
    listProviders: build.query<ProviderList, QueryParameters<'listProviders'>>({
      query: (params) => ({ url: '/providers', params }),
    }),
    lookUpCatalog: build.mutation<LookupResult, LookupRequest>({
      query: (data) => ({ method: 'POST', url: '/catalog/lookup', data }),
      extraOptions: { requiredField: 'revision' },
    }),
  }),
});

export const {
  endpoints: catalogEndpoints,
  useSearchCatalogQuery,
  useListUpcomingQuery,
  useListProvidersQuery,
} = catalogApi;
