import {
  api,
  cursorPagination,
  getPageItems,
  getPageParams,
  type ListVisitorsApiArg,
  type Visitor,
  type VisitorList,
} from '@/api';
import { toCentreDate, useCentres } from '@/features/centres';
import { getQueryData, useNow } from '@/features/connection';
import { useRecordList } from '@/features/outbox';
import { getTodayAtOffset } from '@/i18n/format';

type VisitorFilter = Pick<ListVisitorsApiArg, 'centreId' | 'date'>;

const { useVisitorPagesInfiniteQuery, endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    visitorPages: build.infiniteQuery<VisitorList, VisitorFilter, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => ({ url: '/visitors', params: getPageParams(page) }),
      providesTags: ['visitors'],
    }),
  }),
});

/** Keeps today's visitors current, without re-rendering the caller. */
export function useVisitorsSubscription(): void {
  endpoints.visitorPages.useInfiniteQuerySubscription({});
}

const isOnSite = (visitor: Visitor) => visitor.timeOut === null;

/** Returns the visitors of a date, or of each centre's current date, with local changes applied. */
export function useVisitorList({ centreId, date }: VisitorFilter) {
  const query = useVisitorPagesInfiniteQuery({ centreId, date });
  const data = getQueryData(query);
  const fetchedVisitors = getPageItems(data);
  const centres = useCentres();
  const nowMs = useNow();
  const visitors = useRecordList('visitor', fetchedVisitors, query).filter(
    (visitor) => !centreId || visitor.centreId === centreId,
  );

  /** Returns the current date at the visitor's centre. */
  function getToday(visitor: Visitor): string {
    const centre = centres.find(({ id }) => id === visitor.centreId);
    return centre
      ? toCentreDate(nowMs, centre.utcOffsetMinutes)
      : getTodayAtOffset(visitor.timeIn, nowMs);
  }

  const isOnDate = (visitor: Visitor) => visitor.date === (date ?? getToday(visitor));
  // A saved list can be from an earlier day, so the server's rule is applied again.
  const isListed = (visitor: Visitor) => isOnDate(visitor) || (!date && isOnSite(visitor));

  /** Counts the visitors on this phone, and those on pages that are not loaded. */
  function countVisitors(matches: (visitor: Visitor) => boolean, serverCount = 0): number {
    const unloadedCount = query.hasNextPage
      ? serverCount - fetchedVisitors.filter(matches).length
      : 0;
    return visitors.filter(isListed).filter(matches).length + unloadedCount;
  }

  const counts = data && {
    onSiteCount: countVisitors(isOnSite, data.pages[0]?.onSiteCount),
    dayCount: countVisitors(isOnDate, data.pages[0]?.dayCount),
  };
  return { query, visitors, counts, isListed, getToday };
}
