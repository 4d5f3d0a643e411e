export const useCurrentTemperatureC = (): number | null => null;
