export const WaypointEditorScene = () => null;
