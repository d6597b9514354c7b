import type { components, paths } from './schema.generated';

/** A named schema of the server's OpenAPI file. */
export type ApiSchema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type HttpMethod = 'get' | 'post' | 'delete';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Body> = Body extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type ParameterOptions<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOption<Op> = Op extends { requestBody: infer Body }
  ? { body: JsonContent<Body> }
  : Op extends { requestBody?: infer Body }
    ? { body?: JsonContent<Body> }
    : never;

/** The `path` parameters, `query` and `body` that a route takes. */
export type ApiRequest<Method extends HttpMethod, Path extends keyof paths> = ParameterOptions<
  Operation<Method, Path>
> &
  BodyOption<Operation<Method, Path>>;

/** The body of a route's successful response. */
export type ApiResponse<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

type SendRequest<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...request: object extends ApiRequest<Method, Path>
    ? [request?: ApiRequest<Method, Path>]
    : [request: ApiRequest<Method, Path>]
) => Promise<ApiResponse<Method, Path>>;

/** A request before it is typed by its route. It is serialisable, so it can be queued. */
export interface PlainRequest {
  method: HttpMethod;
  /** The route's path, with `{name}` for each entry of `path`. */
  route: string;
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Every method rejects with an ApiError. */
export interface ApiClient {
  get: SendRequest<'get'>;
  post: SendRequest<'post'>;
  delete: SendRequest<'delete'>;
  send(request: PlainRequest): Promise<unknown>;
}
