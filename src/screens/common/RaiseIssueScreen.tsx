export function RaiseIssueScreen() {
  return null;
}
