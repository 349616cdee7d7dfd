export function TaskSetAssignmentsScreen() {
  return null;
}
