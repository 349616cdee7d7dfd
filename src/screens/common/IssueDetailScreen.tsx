export function IssueDetailScreen() {
  return null;
}
