import axios, { type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type {
  ApiPath,
  ApiRequest,
  ApiResponse,
  ApiSchema,
  HttpMethod,
} from '~/common/api/ApiClient';
import type { HttpTransport } from '~/common/services/HttpTransport';

type ProblemCode = ApiSchema<'Problem'>['code'];

/** Throw it from a handler to answer with a problem. */
export class MockProblem extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode
  ) {
    super(code);
  }
}

export type MockRequest<Method extends HttpMethod, Path extends ApiPath<Method>> = ApiRequest<
  Method,
  Path
> & { accessToken: string | undefined };

type MockHandler<Method extends HttpMethod, Path extends ApiPath<Method>> = (
  request: MockRequest<Method, Path>
) => MockResponse<ApiResponse<Method, Path>> | Promise<MockResponse<ApiResponse<Method, Path>>>;

type MockResponse<Body> = Body extends undefined ? void : Body;

interface MockRoute {
  method: HttpMethod;
  path: string;
  handleRequest: (request: never) => unknown;
}

/** Returns the path parameters, or null when `url` is not of the route `path`. */
function matchPath(path: string, url = ''): Record<string, string> | null {
  const match = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
}

function parseRequest(path: string, config: AxiosRequestConfig): object {
  return {
    path: matchPath(path, config.url),
    query: config.params ?? {},
    body: config.data && JSON.parse(config.data),
    accessToken: config.headers?.Authorization?.replace('Bearer ', ''),
  };
}

/** The server's routes as an axios adapter, with handlers typed from the OpenAPI file. */
export class ApiMock {
  /** While false, every request fails as a network error. */
  isReachable = true;

  private readonly routes: MockRoute[] = [];
  private readonly mockAdapter = new MockAdapter(axios.create());

  readonly transport: HttpTransport = {
    baseUrl: 'https://api.example.com',
    adapter: this.mockAdapter.adapter(),
  };

  constructor() {
    this.mockAdapter.onAny().reply(config => this.answerRequest(config));
  }

  /** The latest handler of a route answers, so a test can override a default. */
  on<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    handleRequest: MockHandler<Method, Path>
  ): void {
    this.routes.unshift({ method, path, handleRequest });
  }

  /** Makes a route answer with a problem, fail as a connection error, or never answer. */
  fail<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
    failure: MockProblem | 'network' | 'timeout' | 'pending'
  ): void {
    this.on(method, path, () => {
      if (failure === 'pending') return new Promise<never>(() => {});
      if (failure instanceof MockProblem) throw failure;
      throw new axios.AxiosError(failure, failure === 'timeout' ? 'ECONNABORTED' : 'ERR_NETWORK');
    });
  }

  /** The requests sent to a route, oldest first, including those that failed. */
  getRequests<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path
  ): MockRequest<Method, Path>[] {
    return this.mockAdapter.history[method]
      .filter(config => matchPath(path, config.url))
      .map(config => parseRequest(path, config) as MockRequest<Method, Path>);
  }

  private async answerRequest(config: AxiosRequestConfig): Promise<[number, unknown]> {
    if (!this.isReachable) throw new axios.AxiosError('Network Error', 'ERR_NETWORK');
    const matches = this.routes.filter(
      ({ method, path }) => method === config.method && matchPath(path, config.url)
    );
    // As on the server, `/sensors/status` has precedence over `/sensors/{id}`.
    const route = matches.find(({ path }) => path === config.url) ?? matches[0];
    try {
      if (!route) throw new MockProblem(404, 'not_found');
      return [200, await route.handleRequest(parseRequest(route.path, config) as never)];
    } catch (error) {
      if (!(error instanceof MockProblem)) throw error;
      const { status, code } = error;
      return [status, { status, code, title: code, detail: code } satisfies ApiSchema<'Problem'>];
    }
  }
}
