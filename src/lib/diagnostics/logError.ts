import { describeError } from './describeError';

export interface ErrorReport {
  operationName: string;
  description: string;
}

let receiveReport: ((report: ErrorReport) => void) | null = null;

/** The runtime calls this before it starts any other work. */
export function setErrorReceiver(receiver: (report: ErrorReport) => void) {
  receiveReport = receiver;
}

/** Records an error that the app survives. `operationName` must be a literal, because it is stored unredacted. */
export function logError(operationName: string, error: unknown): void {
  receiveReport?.({ operationName, description: describeError(error) });
}
