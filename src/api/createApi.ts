import type { AxiosInstance } from 'axios';

import type { HttpMethod, PathWithMethod, RequestArguments, ResponseBody } from './operationTypes';

interface RequestOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
  timeout?: number;
}

function createRequester<Method extends HttpMethod>(httpClient: AxiosInstance, method: Method) {
  return async <Path extends PathWithMethod<Method>>(
    pathTemplate: Path,
    ...[options]: RequestArguments<Path, Method>
  ): Promise<ResponseBody<Path, Method>> => {
    const { path, query, body, ...axiosOptions } = (options ?? {}) as RequestOptions;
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
    return response.data as ResponseBody<Path, Method>;
  };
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
