import { Banner } from '@/components/ui/Banner';

import type { QueryResult } from './queryView';
import { useSyncNotice } from './useSyncNotice';

export function SyncBanner({ query }: { query?: QueryResult }) {
  const notice = useSyncNotice(query);
  return notice && <Banner {...notice} />;
}
