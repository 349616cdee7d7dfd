export function CentreFormScreen() {
  return null;
}
