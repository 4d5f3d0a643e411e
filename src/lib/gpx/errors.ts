import { GPX_LIMITS, type GpxLimitName } from './limits';

/** Why a file was refused. */
type GpxFailure =
  | { cause: 'overLimit'; limitName: GpxLimitName }
  | { cause: 'malformed'; lineNumber: number }
  | { cause: 'unreadable' | 'empty' | 'notGpx' | 'truncated' };

export class GpxError extends Error {
  constructor(
    readonly failure: GpxFailure,
    options?: ErrorOptions,
  ) {
    super(`GPX import failed: ${Object.values(failure).join(' ')}`, options);
    this.name = 'GpxError';
  }
}

export function assertWithinLimit(limitName: GpxLimitName, value: number) {
  if (value > GPX_LIMITS[limitName]) {
    throw new GpxError({ cause: 'overLimit', limitName });
  }
}
