export const ADD_PHOTO_READINGS: string[] = [];
