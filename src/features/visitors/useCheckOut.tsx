import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visitor } from '@/api';
import { Sheet } from '@/components/layout/Sheet';
import { usePinnedRecords } from '@/components/layout/usePinnedRecords';
import { useNow } from '@/features/connection';
import { enqueueCheckOut } from '@/features/outbox';
import { formatDateTime } from '@/i18n/format';
import { useAppDispatch } from '@/store';

import { TimeOutForm } from './TimeOutForm';

/** Checks today's visitor out in one tap, and asks when an earlier one left. Render `timeOutSheet`. */
export function useCheckOut(getToday: (visitor: Visitor) => string) {
  const { t } = useTranslation('visitors');
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const { pinnedRecords: pinnedVisitors, pinRecord } = usePinnedRecords<Visitor>();
  // The visitor outlives `isSheetVisible`, so that the sheet keeps its content while it closes.
  const [earlierVisitor, setEarlierVisitor] = useState<Visitor>();
  const [isSheetVisible, setSheetVisible] = useState(false);

  function checkOut(visitor: Visitor, timeOutMs?: number) {
    setSheetVisible(false);
    pinRecord(visitor);
    dispatch(enqueueCheckOut(visitor, timeOutMs));
  }

  function startCheckOut(visitor: Visitor) {
    if (visitor.date >= getToday(visitor)) return checkOut(visitor);
    setEarlierVisitor(visitor);
    setSheetVisible(true);
  }

  const timeOutSheet = (
    <Sheet
      visible={isSheetVisible}
      onClose={() => setSheetVisible(false)}
      title={t('timeOut.title')}
      subtitle={
        earlierVisitor &&
        t('timeOut.arrival', {
          name: earlierVisitor.name,
          time: formatDateTime(earlierVisitor.timeIn, nowMs),
        })
      }
    >
      {earlierVisitor && (
        <TimeOutForm
          key={earlierVisitor.id}
          visitor={earlierVisitor}
          today={getToday(earlierVisitor)}
          onSubmit={(timeOutMs) => checkOut(earlierVisitor, timeOutMs)}
        />
      )}
    </Sheet>
  );

  return { pinnedVisitors, startCheckOut, timeOutSheet };
}
