import { ReadableStream } from 'node:stream/web';

import { replyRaw } from './fakeNetwork';

/** An export reply whose body the test writes. Like fetch, it fails when its request is aborted. */
export function createCsvStream(rowCount) {
  let controller;
  const body = new ReadableStream({ start: (streamController) => (controller = streamController) });
  const fail = () => controller.error(new TypeError('Network request failed'));

  return {
    reply({ signal }) {
      signal.addEventListener('abort', fail);
      const headers = new Headers({ 'X-Server-Time': Date.now(), 'X-Row-Count': rowCount });
      return replyRaw({ body, headers });
    },
    write: (text) => controller.enqueue(new TextEncoder().encode(text)),
    close: () => controller.close(),
    fail,
  };
}
