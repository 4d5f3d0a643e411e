export const CREATE_GEOCODER_CACHE: string[] = [];
