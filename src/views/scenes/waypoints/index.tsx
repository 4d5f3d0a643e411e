export const WaypointsScene = () => null;
