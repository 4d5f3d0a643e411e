export const CREATE_RECORDING: string[] = [];
