export function UserFormScreen() {
  return null;
}
