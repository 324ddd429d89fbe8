import { getAppConfig } from '../config';
import { endSession, useSessionStore } from '../stores/sessionStore';
import { createApi } from './createApi';
import { createHttpClient } from './createHttpClient';
import type { components } from './schema';

export type Schemas = components['schemas'];

/** The axios instance behind `api`, for uploads and downloads that need its options. */
export const httpClient = createHttpClient({
  getBaseUrl: () => getAppConfig().apiUrl,
  getToken: () => useSessionStore.getState().session?.token ?? null,
  onUnauthorized: endSession,
});

/** Calls the server with types from its OpenAPI file. Rejects with `ApiError`. */
export const api = createApi(httpClient);
