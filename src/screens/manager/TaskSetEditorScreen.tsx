export function TaskSetEditorScreen() {
  return null;
}
