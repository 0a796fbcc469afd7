import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = Client<paths>;
export type FetchFunction = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

interface Credentials {
  getToken: () => string | undefined;
  /** Called when the backend rejects the current token. */
  onUnauthorized: () => void;
}

interface ApiResult<Data> {
  data?: Data;
  /** A string is a body that is not JSON, such as a reverse proxy's error page. */
  error?: Schemas['ErrorResponse'] | string;
  response: Response;
}

/** A client without `credentials` sends no `Authorization` header. */
export function createApiClient(
  baseUrl: string,
  fetch: FetchFunction,
  credentials?: Credentials,
): ApiClient {
  const client = createClient<paths>({
    baseUrl,
    fetch: request => fetchWithTimeout(fetch, request),
  });

  if (credentials) {
    const getAuthorization = () => `Bearer ${credentials.getToken() ?? ''}`;
    client.use({
      onRequest({ request }) {
        request.headers.set('Authorization', getAuthorization());
      },
      onResponse({ request, response }) {
        // A late reply to an earlier session's request must not end the current session.
        if (
          response.status === 401 &&
          request.headers.get('Authorization') === getAuthorization()
        ) {
          credentials.onUnauthorized();
        }
      },
    });
  }
  return client;
}

/** Returns the response body, or throws an `ApiError` for every kind of failure. */
export async function unwrapResponse<Data>(pendingResult: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await pendingResult.catch((cause: unknown) => {
    throw cause instanceof ApiError
      ? cause
      : new ApiError('network_error', 'request failed before a complete response', { cause });
  });
  if (response.ok) {
    return data as Data;
  }
  throw typeof error === 'object' && error.code
    ? new ApiError(error.code, error.message)
    : new ApiError('upstream_failed', `status ${response.status} without an error code`);
}

/** `fetch` resolves at the headers, so the body is read here: a stalled one must time out too. */
async function fetchWithTimeout(fetch: FetchFunction, request: Request): Promise<Response> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    const signal = AbortSignal.any([request.signal, timeout.signal]);
    const response = await fetch(request, { signal });
    return new Response((await response.text()) || null, { status: response.status });
  } catch (cause) {
    throw timeout.signal.aborted
      ? new ApiError('timeout', `no response within ${REQUEST_TIMEOUT_MS} ms`, { cause })
      : cause;
  } finally {
    clearTimeout(timer);
  }
}
