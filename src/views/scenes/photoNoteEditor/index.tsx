export const PhotoNoteEditorScene = () => null;
