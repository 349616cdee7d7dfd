import type { ExportRecordsApiArg, RequestError } from '@/api';
import type { ShareableFile } from '@/services';
import type { AppThunk } from '@/store';

import { createRecordCounter } from './recordCounter';

/** The longest wait for the reply's headers, and then for each part of its body. */
const idleTimeoutMs = 60_000;

export interface ExportProgress {
  receivedRowCount: number;
  rowCount: number;
}

export type ExportFailure =
  | { status: 'empty' | 'incomplete' | 'storageFailed' | 'shareFailed' }
  | { status: 'requestFailed'; error: RequestError };

interface ExportOptions {
  /** Aborting it cancels the export. The export aborts it when the reply stalls or is not read. */
  controller: AbortController;
  onProgress: (progress: ExportProgress) => void;
}

/** Returns whether the body ended normally after exactly `rowCount` rows. Throws if a write fails. */
async function copyRows(
  body: ReadableStream<Uint8Array>,
  file: ShareableFile,
  rowCount: number,
  { controller, onProgress }: ExportOptions,
): Promise<boolean> {
  const reader = body.getReader();
  const countRecords = createRecordCounter();
  let receivedRowCount = 0;
  for (;;) {
    const timer = setTimeout(() => controller.abort(), idleTimeoutMs);
    const chunk = await reader.read().catch(() => null);
    clearTimeout(timer);
    if (chunk === null || controller.signal.aborted) return false;
    if (chunk.done) return receivedRowCount === rowCount;
    file.append(chunk.value);
    // The first record is the header.
    receivedRowCount = Math.max(countRecords(chunk.value) - 1, 0);
    onProgress({ receivedRowCount, rowCount });
  }
}

/** Streams an export to a file and opens the share sheet. A file that is not whole is deleted. */
export function exportRecords(
  params: ExportRecordsApiArg,
  options: ExportOptions,
): AppThunk<Promise<{ status: 'shared' } | ExportFailure>> {
  return async (_dispatch, _getState, { apiClient, services }) => {
    const { controller } = options;
    const { data: response, error } = await apiClient.fetchRaw({
      url: '/reports/export',
      params,
      signal: controller.signal,
      timeoutMs: idleTimeoutMs,
    });
    if (error) return { status: 'requestFailed', error };

    const { recordType, startDate, endDate } = params;
    const fileName = `walkround-${recordType.replace('_', '-')}-${startDate}-to-${endDate}.csv`;
    const rowCount = Number.parseInt(response.headers.get('X-Row-Count') ?? '', 10);
    let file: ShareableFile | undefined;
    let isWhole = false;
    try {
      if (rowCount === 0) return { status: 'empty' };
      if (!response.body || Number.isNaN(rowCount)) return { status: 'incomplete' };
      file = services.fileSharer.createCsvFile(fileName);
      isWhole = await copyRows(response.body, file, rowCount, options);
      if (!isWhole) return { status: 'incomplete' };
    } catch {
      return { status: 'storageFailed' };
    } finally {
      if (!isWhole) {
        controller.abort();
        file?.discard();
      }
    }
    return file.share().then(
      () => ({ status: 'shared' }),
      () => ({ status: 'shareFailed' }),
    );
  };
}
