import type { AxiosInstance } from 'axios';

import type { HttpMethod, PathWithMethod, RequestArguments, ResponseBody } from './operationTypes';

interface RequestOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
  timeout?: number;
}

type Requester<Method extends HttpMethod> = <Path extends PathWithMethod<Method>>(
  pathTemplate: Path,
  ...options: RequestArguments<Path, Method>
) => Promise<ResponseBody<Path, Method>>;

function createRequester<Method extends HttpMethod>(
  httpClient: AxiosInstance,
  method: Method,
): Requester<Method> {
  async function sendRequest(pathTemplate: string, options: RequestOptions = {}): Promise<unknown> {
    const { path, query, body, ...axiosOptions } = options;
    const url = pathTemplate.replace(/{(\w+)}/g, (_, name: string) =>
      encodeURIComponent(String(path?.[name])),
    );
    const response = await httpClient.request({
      ...axiosOptions,
      method,
      url,
      params: query,
      data: body,
    });
    return response.data;
  }
  // Checking the body against every operation exceeds the compiler's limit on union size.
  return sendRequest as unknown as Requester<Method>;
}

/** Wraps `httpClient` in one function per HTTP method, typed from the OpenAPI file. */
export function createApi(httpClient: AxiosInstance) {
  return {
    get: createRequester(httpClient, 'get'),
    post: createRequester(httpClient, 'post'),
    put: createRequester(httpClient, 'put'),
    patch: createRequester(httpClient, 'patch'),
    delete: createRequester(httpClient, 'delete'),
  };
}
