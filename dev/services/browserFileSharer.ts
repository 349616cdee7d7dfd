import type { FileSharer } from '@/services';

const downloadStartTimeoutMs = 60_000;

/** Downloads the file instead of opening a share sheet. */
export const browserFileSharer: FileSharer = {
  createCsvFile(fileName) {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    return {
      append: (bytes) => void chunks.push(bytes.slice()),
      async share() {
        const href = URL.createObjectURL(new Blob(chunks, { type: 'text/csv' }));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        setTimeout(() => URL.revokeObjectURL(href), downloadStartTimeoutMs);
      },
      discard: () => void chunks.splice(0),
    };
  },
  discardAll: () => undefined,
};
