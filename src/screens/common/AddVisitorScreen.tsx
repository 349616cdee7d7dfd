export function AddVisitorScreen() {
  return null;
}
