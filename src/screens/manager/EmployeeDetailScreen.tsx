export function EmployeeDetailScreen() {
  return null;
}
