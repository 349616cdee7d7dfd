import { ReadableStream } from 'node:stream/web';

import { replyError, replyRaw } from './fakeNetwork';

const heartbeatIntervalMs = 15_000;

/** Adds GET /events to `network`. Follow `emit` and `close` with `advanceTime`. */
export function createFakeEvents(network) {
  const streams = new Set();

  function openStream({ signal }) {
    if (events.isUnavailable) return replyError(503, 'unavailable');
    let stream;
    const body = new ReadableStream({
      start(controller) {
        stream = {
          write: (text) => controller.enqueue(new TextEncoder().encode(text)),
          close: () => controller.close(),
          timer: setInterval(() => {
            if (!events.isSilent && !network.isOffline) stream.write(': heartbeat\n\n');
          }, heartbeatIntervalMs),
        };
      },
    });
    streams.add(stream);
    signal.addEventListener('abort', () => removeStream(stream));
    return replyRaw({ body });
  }

  function removeStream(stream) {
    clearInterval(stream.timer);
    streams.delete(stream);
  }

  const events = {
    /** Makes new streams get 503. */
    isUnavailable: false,
    /** Stops the heartbeats, as on a connection that died without closing. */
    isSilent: false,
    countStreams: () => streams.size,
    write: (text) => streams.forEach((stream) => stream.write(text)),
    emit: (type) => events.write(`data: ${JSON.stringify({ type })}\n\n`),
    close: () =>
      streams.forEach((stream) => {
        removeStream(stream);
        stream.close();
      }),
  };
  network.on('GET /events', openStream);
  return events;
}
