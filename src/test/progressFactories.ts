import { getCompletionPercent } from '@/features/tasks/taskCounts';
import { addDaysToDate } from '@/i18n/format';

const buildCounts = (doneCount, totalCount) => ({
  doneCount,
  totalCount,
  completionPercent: totalCount > 0 ? getCompletionPercent(doneCount, totalCount) : null,
});

const sumCounts = (rows) =>
  buildCounts(
    rows.reduce((sum, row) => sum + row.doneCount, 0),
    rows.reduce((sum, row) => sum + row.totalCount, 0),
  );

export function buildCentreProgress({ doneCount = 9, totalCount = 10, ...overrides } = {}) {
  const centre = {
    id: 'centre-1',
    name: 'Harbour Point',
    date: '2027-01-11',
    onTrackThreshold: 80,
    closed: false,
    ...buildCounts(doneCount, totalCount),
    ...overrides,
  };
  return { ...centre, onTrack: centre.completionPercent >= centre.onTrackThreshold };
}

export const buildDashboard = (centres, overrides = {}) => ({
  ...sumCounts(centres),
  onTrackCount: centres.filter(({ onTrack }) => onTrack).length,
  centreCount: centres.filter(({ totalCount }) => totalCount > 0).length,
  openIssueCount: 0,
  centres,
  areas: [],
  setup: { hasCentre: true, hasStaff: true, hasAssignment: true },
  ...overrides,
});

export const buildEmployee = ({ doneCount = 7, totalCount = 10, ...overrides } = {}) => ({
  id: 'user-1',
  displayName: 'Asha Nair',
  centreId: 'centre-1',
  centreName: 'Harbour Point',
  date: '2027-01-11',
  absenceKind: null,
  pendingCount: totalCount - doneCount,
  ...buildCounts(doneCount, totalCount),
  ...overrides,
});

/** Builds a summary with 9 of 10 tasks done on every date of the range. */
export function buildReportSummary({ startDate, endDate }, overrides = {}) {
  const days = [];
  for (let date = startDate; date <= endDate; date = addDaysToDate(date, 1)) {
    days.push({ date, ...buildCounts(9, 10) });
  }
  return {
    startDate,
    endDate,
    ...sumCounts(days),
    onTrackThreshold: 80,
    days,
    mostMissedTasks: [],
    resolvedIssueCount: 0,
    medianResolutionMinutes: null,
    ...overrides,
  };
}
