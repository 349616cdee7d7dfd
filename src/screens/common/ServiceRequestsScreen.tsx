export function ServiceRequestsScreen() {
  return null;
}
