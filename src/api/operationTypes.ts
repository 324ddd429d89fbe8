import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type JsonContent<Body> = Body extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOptions<Operation> = Operation extends { requestBody: infer Body }
  ? { body: JsonContent<Body> }
  : Operation extends { requestBody?: infer Body }
    ? { body?: JsonContent<Body> }
    : never;

type Options<Operation> = ParameterOptions<Operation> &
  BodyOptions<Operation> & { signal?: AbortSignal; timeout?: number };

/** The options argument, which is optional when the operation has no required input. */
export type RequestArguments<Path extends keyof paths, Method extends HttpMethod> =
  Record<never, never> extends Options<paths[Path][Method]>
    ? [options?: Options<paths[Path][Method]>]
    : [options: Options<paths[Path][Method]>];

export type ResponseBody<
  Path extends keyof paths,
  Method extends HttpMethod,
> = paths[Path][Method] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
