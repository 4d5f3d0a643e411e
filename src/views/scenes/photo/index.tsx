export const PhotoScene = () => null;
