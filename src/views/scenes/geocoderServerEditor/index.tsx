export const GeocoderServerEditorScene = () => null;
