import type { FetchFunction } from '@/services/api/client';
import type { MediaItem, Schemas } from '@/services/api/types';

import { buildLibrary, buildServer, SCOPE } from '../builders';
import { ROUTE_HANDLERS, type RouteParameters, type RoutePath } from './routes';

const ERROR_STATUSES: Partial<Record<Schemas['ErrorCode'], number>> = {
  unauthorized: 401,
  account_not_allowed: 403,
  forbidden: 403,
  download_forbidden: 403,
  not_found: 404,
  invalid_request: 422,
  conversion_failed: 422,
  transcode_unavailable: 422,
  rate_limited: 429,
  server_unreachable: 502,
  upstream_timeout: 504,
};

/** `refused` is a failed connection, and `proxy_error` a reverse proxy's HTML page. */
type Fault = Schemas['ErrorCode'] | 'refused' | 'proxy_error';

interface RecordedRequest {
  route: RoutePath;
  method: string;
  parameters: RouteParameters;
  authorization: string | null;
  body: unknown;
}

type Content = Pick<
  FakeBackend,
  'servers' | 'libraries' | 'items' | 'details' | 'collections' | 'pollCountUntilToken'
>;

/** The backend in memory. Tests change its public fields directly. */
export class FakeBackend {
  account = { token: 'token-1', accountUuid: SCOPE.accountUuid, username: 'ada' };
  pollCountUntilToken = 1;
  servers = [buildServer()];
  libraries = [buildLibrary()];
  items: MediaItem[] = [];
  /** Fields of the item detail, by rating key. */
  details: Record<string, Partial<Schemas['ItemDetail']>> = {};
  collections: (Schemas['Collection'] & { items?: MediaItem[] })[] = [];
  readonly requests: RecordedRequest[] = [];
  /** The key `*` applies to every route. */
  readonly faults = new Map<RoutePath | '*', Fault>();
  private readonly gates = new Map<RoutePath | '*', Promise<void>>();

  constructor(content: Partial<Content> = {}) {
    Object.assign(this, content);
  }

  getRequests(route: RoutePath): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /** Holds the responses of `route` until the returned function is called or the client aborts. */
  holdResponses(route: RoutePath | '*'): () => void {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.gates.set(route, promise);
    return () => {
      this.gates.delete(route);
      resolve();
    };
  }

  readonly fetch: FetchFunction = async (request, { signal }) => {
    const { route, parameters } = matchRoute(new URL(request.url));
    const authorization = request.headers.get('Authorization');
    const body: unknown = JSON.parse((await request.text()) || 'null');
    this.requests.push({ route, method: request.method, parameters, authorization, body });

    const aborted = new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
    await Promise.race([this.gates.get(route) ?? this.gates.get('*'), aborted]);

    const fault = this.faults.get(route) ?? this.faults.get('*');
    if (fault) {
      return createFaultResponse(fault);
    }
    const responseBody = ROUTE_HANDLERS[route]?.(this, parameters);
    if (responseBody === undefined) {
      return createFaultResponse('not_found');
    }
    return responseBody === null
      ? new Response(null, { status: 204 })
      : Response.json(responseBody);
  };
}

function matchRoute(url: URL): { route: RoutePath; parameters: RouteParameters } {
  for (const route of Object.keys(ROUTE_HANDLERS) as RoutePath[]) {
    const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url.pathname);
    if (match) {
      return { route, parameters: { ...match.groups, ...Object.fromEntries(url.searchParams) } };
    }
  }
  throw new Error(`ROUTE_HANDLERS has no route for ${url.pathname}`);
}

function createFaultResponse(fault: Fault): Response {
  if (fault === 'refused') {
    throw new TypeError('Network request failed');
  }
  if (fault === 'proxy_error') {
    return new Response('<html>502 Bad Gateway</html>', { status: 502 });
  }
  const error: Schemas['ErrorResponse'] = { code: fault, message: fault };
  return Response.json(error, { status: ERROR_STATUSES[fault] ?? 503 });
}
