export type FaultyCall = () => Promise<never>;

export const rejectCall: FaultyCall = () =>
  Promise.reject(new Error('injected fault'));

export const hangCall: FaultyCall = () => new Promise(() => {});
