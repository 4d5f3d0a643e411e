export const CREATE_PHOTOS: string[] = [];
