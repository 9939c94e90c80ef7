import type {
  AccountExport,
  CalendarFeed,
  EmailCodeRequest,
  EmailSessionRequest,
  FeedbackRequest,
  OidcSessionRequest,
  PublicConfig,
  Session,
} from '@/lib/api.gen';

import { serverApi } from './serverApi';

const accountApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getConfig: build.query<PublicConfig, void>({
      query: () => ({ url: '/config' }),
    }),
    sendEmailCode: build.mutation<null, EmailCodeRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/email/code', data }),
    }),
    createEmailSession: build.mutation<Session, EmailSessionRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/email/session', data }),
      extraOptions: { requiredField: 'serverTime' },
    }),
    createOidcSession: build.mutation<Session, OidcSessionRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/oidc/session', data }),
      extraOptions: { requiredField: 'serverTime' },
    }),
    deleteSession: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/auth/session' }),
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/account' }),
      extraOptions: { endsSession: true },
    }),
    exportAccount: build.mutation<AccountExport, void>({
      query: () => ({ url: '/account/export' }),
    }),
    sendFeedback: build.mutation<null, FeedbackRequest>({
      query: (data) => ({ method: 'POST', url: '/feedback', data }),
    }),
    getCalendarFeed: build.query<CalendarFeed, void>({
      query: () => ({ url: '/account/calendar-feed' }),
      providesTags: ['CalendarFeed'],
    }),
    createCalendarFeed: build.mutation<CalendarFeed, void>({
      query: () => ({ method: 'PUT', url: '/account/calendar-feed' }),
      invalidatesTags: ['CalendarFeed'],
    }),
    deleteCalendarFeed: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/account/calendar-feed' }),
      invalidatesTags: ['CalendarFeed'],
    }),
  }),
});

export const {
  endpoints: accountEndpoints,
  useGetConfigQuery,
  useSendEmailCodeMutation,
  useSendFeedbackMutation,
  useGetCalendarFeedQuery,
  useCreateCalendarFeedMutation,
  useDeleteCalendarFeedMutation,
} = accountApi;
