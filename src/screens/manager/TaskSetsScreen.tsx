export function TaskSetsScreen() {
  return null;
}
