export function DataDeletionScreen() {
  return null;
}
