import { type AxiosInstance, create as createAxios } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';

export interface ServerConnection {
  readonly baseUrl: string;
  /** Sends `sessionToken` as a bearer header on every call. */
  readonly http: AxiosInstance;
  sessionToken: string | null;
}

export function createServerConnection(serverUrl: string): ServerConnection {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  const connection: ServerConnection = { baseUrl, http, sessionToken: null };
  http.interceptors.request.use((request) => {
    if (connection.sessionToken) {
      request.headers.Authorization = `Bearer ${connection.sessionToken}`;
    }
    return request;
  });
  return connection;
}
