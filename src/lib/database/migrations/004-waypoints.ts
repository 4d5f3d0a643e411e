export const CREATE_WAYPOINTS: string[] = [];
