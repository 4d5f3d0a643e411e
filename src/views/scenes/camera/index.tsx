export const CameraScene = () => null;
