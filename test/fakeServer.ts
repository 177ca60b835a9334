import type { AxiosAdapter } from 'axios';

export interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, string>;
  /* eslint-disable @typescript-eslint/no-explicit-any -- tests read any field of a request */
  query: Record<string, any>;
  body: any;
  /* eslint-enable @typescript-eslint/no-explicit-any */
  headers: Record<string, unknown>;
}

type Handler = (request: FakeRequest) => unknown;

/** Throw this from a handler to answer with an error. Any other error loses the response. */
export class FakeServerError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly field?: string,
  ) {
    super(code);
  }
}

function matchRoute(route: string, { method, path }: FakeRequest) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

/** Answers the app's requests from handlers. A route is written like `PATCH /jobs/:id`. */
export class FakeServer {
  isOffline = false;
  private readonly handlers: [route: string, handler: Handler][] = [];
  private readonly requests: FakeRequest[] = [];

  /** The last handler that was added for a route answers it. An unhandled route answers 404. */
  on(route: string, handler: Handler) {
    this.handlers.unshift([route, handler]);
  }

  /** Adds a handler that every other handler overrides. */
  onByDefault(route: string, handler: Handler) {
    this.handlers.push([route, handler]);
  }

  fail(route: string, status: number, code: string, field?: string) {
    this.on(route, () => {
      throw new FakeServerError(status, code, field);
    });
  }

  /** Returns the requests to `route` that arrived, which none does while `isOffline`. */
  getRequests(route: string): FakeRequest[] {
    return this.requests.flatMap((request) => {
      const params = matchRoute(route, request);
      return params ? [{ ...request, params }] : [];
    });
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.isOffline) throw new Error('Network Error');
    const request: FakeRequest = {
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      params: {},
      query: Object.fromEntries(
        Object.entries(config.params ?? {}).filter(
          ([, value]) => value !== null && value !== undefined,
        ),
      ),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);
    return { ...(await this.respond(request)), statusText: '', headers: {}, config };
  };

  private async respond(request: FakeRequest) {
    try {
      for (const [route, handler] of this.handlers) {
        const params = matchRoute(route, request);
        if (params === null) continue;
        const data = (await handler({ ...request, params })) ?? '';
        return { status: 200, data: typeof data === 'string' ? data : JSON.stringify(data) };
      }
      throw new FakeServerError(404, 'not_found');
    } catch (error) {
      if (!(error instanceof FakeServerError)) throw error;
      const { status, code, field, message } = error;
      return { status, data: { code, message, fieldErrors: field && [{ field, code, message }] } };
    }
  }
}

export function createFakeServer() {
  return new FakeServer();
}
