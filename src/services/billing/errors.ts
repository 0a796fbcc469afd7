import type { BillingErrorCode } from './types';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`billing request ended with code ${code}`);
    this.name = 'BillingError';
    this.code = code;
  }
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}
