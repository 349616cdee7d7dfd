export function AddServiceRequestScreen() {
  return null;
}
