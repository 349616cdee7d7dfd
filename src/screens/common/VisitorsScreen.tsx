export function VisitorsScreen() {
  return null;
}
