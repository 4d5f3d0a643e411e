export const ADD_WEATHER_DETAILS: string[] = [];
