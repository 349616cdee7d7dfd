import type { Visitor } from '@/api';

export interface VisitorListItem {
  visitor: Visitor;
  /** Set on the first visitor of each section. */
  section?: 'onSite' | 'checkedOut';
}

/** Orders visitors as on site and then checked out, each newest first. A pinned one does not move. */
export function groupVisitors(
  visitors: readonly Visitor[],
  pinnedVisitors: ReadonlyMap<string, Visitor>,
): VisitorListItem[] {
  const newestFirst = [...visitors].sort(
    (first, second) => Date.parse(second.timeIn) - Date.parse(first.timeIn),
  );
  const getSection = (visitor: Visitor) =>
    (pinnedVisitors.get(visitor.id) ?? visitor).timeOut ? 'checkedOut' : 'onSite';

  return (['onSite', 'checkedOut'] as const).flatMap((section) =>
    newestFirst
      .filter((visitor) => getSection(visitor) === section)
      .map((visitor, index) => ({ visitor, section: index === 0 ? section : undefined })),
  );
}
