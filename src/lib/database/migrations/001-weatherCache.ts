export const CREATE_WEATHER_CACHE: string[] = [];
