export const MapScene = () => null;
