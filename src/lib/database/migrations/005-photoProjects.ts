export const ADD_PHOTO_PROJECTS: string[] = [];
