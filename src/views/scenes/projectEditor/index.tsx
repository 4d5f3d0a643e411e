export const ProjectEditorScene = () => null;
