import { create, isAxiosError, isCancel, type AxiosInstance } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../config';
import { ApiError, type ApiErrorBody } from './ApiError';

export interface HttpClientOptions {
  getBaseUrl(): string;
  getToken(): string | null;
  /** The server refused the current token. */
  onUnauthorized(): void;
}

/** Creates an axios instance that sends the token and rejects with `ApiError`. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const httpClient = create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
  });

  function getAuthorizationHeader(): string | undefined {
    const token = options.getToken();
    return token === null ? undefined : `Bearer ${token}`;
  }

  httpClient.interceptors.request.use((request) => {
    request.baseURL = options.getBaseUrl();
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
    if (response.status === 401 && usedCurrentToken) options.onUnauthorized();
    // A proxy's error page is not JSON and has no `code`.
    const body = response.data?.code ? response.data : {};
    throw new ApiError({ code: 'unknown', message, ...body }, response.status);
  });

  return httpClient;
}
