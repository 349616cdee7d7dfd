import { useEffect, useRef, useState } from 'react';

import type { ExportRecordsApiArg, RecordType } from '@/api';
import { useAppDispatch } from '@/store';

import { exportRecords, type ExportFailure, type ExportProgress } from './exportRecords';

export type ExportFilter = Omit<ExportRecordsApiArg, 'recordType'>;

export type PendingExport = {
  recordType: RecordType;
  status: 'running';
  progress?: ExportProgress;
};

export type FailedExport = { recordType: RecordType } & ExportFailure;

/** Runs one export at a time. `reset` and unmounting cancel it. */
export function useExport(filter: ExportFilter, onShared: () => void) {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<PendingExport | FailedExport | null>(null);
  const activeController = useRef<AbortController | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  function reset() {
    activeController.current?.abort();
    activeController.current = null;
    setState(null);
  }

  async function start(recordType: RecordType) {
    reset();
    const controller = new AbortController();
    activeController.current = controller;
    setState({ recordType, status: 'running' });
    const onProgress = (progress: ExportProgress) =>
      setState({ recordType, status: 'running', progress });

    const result = await dispatch(
      exportRecords({ ...filter, recordType }, { controller, onProgress }),
    );
    if (activeController.current !== controller) return;
    if (result.status === 'shared') onShared();
    else setState({ recordType, ...result });
  }

  return { state, start, reset };
}
