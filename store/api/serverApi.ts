import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';
import { isPlainObject } from 'es-toolkit';

import type { AppServices } from '@/services/appServices';

import { type ApiError, isApiError } from './apiError';
import { connectivityChanged } from '../slices/deviceSlice';
import { sessionExpired } from '../slices/sessionSlice';

type RequestResult = { data: unknown; error?: undefined } | { error: ApiError; data?: undefined };

interface EndpointOptions {
  /** A success without this field is not from the Dueout server, and must not change saved data. */
  requiredField?: string;
  /** Its success counts even when a concurrent request has already got the resulting 401. */
  endsSession?: boolean;
}

const OFFLINE_ERROR_CODES: readonly ApiError['code'][] = [
  'unreachable',
  'internal_error',
  'service_unavailable',
];

const queryServer: BaseQueryFn<AxiosRequestConfig, unknown, ApiError, EndpointOptions> = async (
  request,
  { dispatch, extra },
  { requiredField, endsSession } = {},
) => {
  const { server } = (extra as { services: AppServices }).services;
  const { sessionToken } = server;

  const result = await sendRequest(server.http, request, requiredField);
  if (endsSession && !result.error) return result;

  // One account's response must never reach the state of the next.
  const isSameSession = sessionToken === server.sessionToken;
  if (sessionToken && !isSameSession) return { error: { code: 'session_changed' } };

  const errorCode = result.error?.code;
  dispatch(
    connectivityChanged({
      isOffline: errorCode !== undefined && OFFLINE_ERROR_CODES.includes(errorCode),
    }),
  );
  if (errorCode === 'unauthorized' && isSameSession) {
    server.sessionToken = null;
    dispatch(sessionExpired());
  }
  return result;
};

async function sendRequest(
  http: AxiosInstance,
  request: AxiosRequestConfig,
  requiredField: string | undefined,
): Promise<RequestResult> {
  try {
    const { status, data } = await http.request<unknown>(request);
    if (status === 204 && !requiredField) return { data: null };
    // A captive portal answers 200 with HTML, which axios leaves as a string, or with its own JSON.
    const isFromServer = isPlainObject(data) && (!requiredField || requiredField in data);
    return isFromServer ? { data } : { error: { code: 'unreachable' } };
  } catch (error) {
    if (!isAxiosError<unknown>(error)) throw error;
    const body = error.response?.data;
    return { error: isApiError(body) ? body : { code: 'unreachable' } };
  }
}

/** Options for a mutation whose result only its caller needs, so that the store does not keep it. */
export const UNTRACKED = { track: false };

export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: queryServer,
  tagTypes: ['CalendarFeed', 'Wishlist'],
  endpoints: () => ({}),
});
