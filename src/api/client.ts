import { create, isAxiosError, isCancel } from 'axios';

import { getAppConfig, REQUEST_TIMEOUT_MS } from '../config';
import { endSession, useSessionStore } from '../stores/sessionStore';
import { ApiError, type ApiErrorBody } from './ApiError';
import { createApi } from './createApi';
import type { components } from './schema';

export type Schemas = components['schemas'];

/** The axios instance behind `api`, for uploads and downloads that need its options. */
export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

function getAuthorizationHeader(): string | undefined {
  const { session } = useSessionStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

httpClient.interceptors.request.use((request) => {
  request.baseURL = getAppConfig().apiUrl;
  request.headers.Authorization = getAuthorizationHeader();
  return request;
});

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError<Partial<ApiErrorBody>>(error) || isCancel(error as unknown)) throw error;
  const { response, config, message } = error;
  if (!response) {
    throw new ApiError({ code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network', message });
  }
  // A late 401 for an earlier token must not end the session that replaced it.
  const usedCurrentToken = config?.headers.Authorization === getAuthorizationHeader();
  if (response.status === 401 && usedCurrentToken) endSession();
  // A proxy's error page is not JSON and has no `code`.
  const body = response.data?.code ? response.data : {};
  throw new ApiError({ code: 'unknown', message, ...body }, response.status);
});

/** Calls the server with types from its OpenAPI file. Rejects with `ApiError`. */
export const api = createApi(httpClient);
