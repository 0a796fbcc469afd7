import type { SaveFailure } from './types';
import { getErrorCode, isGoneError } from '../api/errors';

const STATUS_FAILURES: Partial<Record<number, SaveFailure>> = {
  403: 'download_forbidden',
  404: 'item_missing',
  422: 'conversion_failed',
};

export class SaveError extends Error {
  readonly failure: SaveFailure;

  constructor(failure: SaveFailure, options?: ErrorOptions) {
    super(`save failed with ${failure}`, options);
    this.name = 'SaveError';
    this.failure = failure;
  }
}

/** A native download reports a response's HTTP `status`, but not the error code in its body. */
export function getStatusFailure(status: number): SaveFailure {
  return STATUS_FAILURES[status] ?? 'server_failed';
}

export function getSaveFailure(error: unknown): SaveFailure {
  if (error instanceof SaveError) {
    return error.failure;
  }
  if (isGoneError(error)) {
    return 'item_missing';
  }
  switch (getErrorCode(error)) {
    case undefined:
      return 'unknown';
    case 'network_error':
    case 'timeout':
      return 'connection_lost';
    default:
      return 'server_failed';
  }
}
