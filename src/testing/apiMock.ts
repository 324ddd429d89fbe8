import AxiosMockAdapter from 'axios-mock-adapter';

import { httpClient } from '../api/client';
import { setAppConfig } from '../config';

setAppConfig({ apiUrl: 'https://emcee.test' });

/** Answers the app's HTTP calls. A call without a handler gets a 404. */
export const apiMock = new AxiosMockAdapter(httpClient);

afterEach(() => apiMock.reset());

/** Returns the JSON bodies that the app sent with `method` to `url`, oldest first. */
export function getRequestBodies(
  method: 'post' | 'put' | 'patch' | 'delete',
  url: string,
): unknown[] {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => (request.data ? JSON.parse(request.data) : undefined));
}
