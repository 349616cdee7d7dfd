import { createParser } from 'eventsource-parser';

import type { ApiClient, LiveEvent } from '@/api';

/** The server sends a heartbeat every 15 seconds, so this allows for one late heartbeat. */
const heartbeatTimeoutMs = 35_000;

interface StreamOptions {
  signal: AbortSignal;
  onOpen(): void;
  onEvent(event: LiveEvent): void;
}

/** Reads one connection to /events. Resolves when it fails, ends, falls silent or is aborted. */
export async function readEventStream(
  apiClient: ApiClient,
  { signal, onOpen, onEvent }: StreamOptions,
): Promise<void> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal.addEventListener('abort', abort);
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  try {
    const { data: response } = await apiClient.fetchRaw({
      url: '/events',
      headers: { Accept: 'text/event-stream' },
      signal: controller.signal,
    });
    const reader = response?.body?.getReader();
    if (!reader) return;
    // Cancelling resolves a pending read, whether or not the platform's fetch rejects it on abort.
    controller.signal.addEventListener('abort', () => void reader.cancel().catch(() => undefined));
    onOpen();

    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data) as LiveEvent) });
    while (!controller.signal.aborted) {
      clearTimeout(heartbeatTimer);
      heartbeatTimer = setTimeout(abort, heartbeatTimeoutMs);
      const chunk = await reader.read();
      if (chunk.done) return;
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } catch {
    // A broken connection and a malformed event both end the stream. The caller reconnects.
  } finally {
    clearTimeout(heartbeatTimer);
    signal.removeEventListener('abort', abort);
    abort();
  }
}
