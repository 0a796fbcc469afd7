import type { Schemas } from './types';

export type ApiErrorCode = Schemas['ErrorCode'] | 'network_error' | 'timeout';

const TRANSIENT_ERROR_CODES: ReadonlySet<ApiErrorCode | undefined> = new Set([
  'network_error',
  'timeout',
  'rate_limited',
  'internal_error',
  'upstream_failed',
  'upstream_timeout',
  'database_unavailable',
] as const);

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** Excludes `server_unreachable`, for which the backend has already tried every connection. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.has(getErrorCode(error));
}

/** Returns true when the share, library or item was removed. */
export function isGoneError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'not_found' || code === 'forbidden';
}

/** Returns true when the request can succeed later without any action by the user. */
export function isRecoverableError(error: unknown): boolean {
  return isTransientError(error) || getErrorCode(error) === 'server_unreachable';
}
