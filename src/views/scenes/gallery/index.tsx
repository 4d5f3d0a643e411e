export const GalleryScene = () => null;
