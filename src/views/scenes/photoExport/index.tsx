export const PhotoExportScene = () => null;
