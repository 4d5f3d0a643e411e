/** A service call that hangs. */
export const createPendingPromise = () => new Promise<never>(() => undefined);
