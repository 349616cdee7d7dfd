import type { EventType } from '@/api';

const throttleIntervalMs = 1000;

/**
 * Returns a function that passes each tag to `invalidate` at once, and then at most once a second,
 * the last call included. The server does the same, but a stalled connection delivers in a burst.
 */
export function createTagThrottle(invalidate: (tags: EventType[]) => void, signal: AbortSignal) {
  const timers = new Map<EventType, ReturnType<typeof setTimeout>>();
  const delayedTags = new Set<EventType>();
  signal.addEventListener('abort', () => timers.forEach((timer) => clearTimeout(timer)));

  function endInterval(tag: EventType) {
    timers.delete(tag);
    if (delayedTags.delete(tag)) requestInvalidation([tag]);
  }

  function requestInvalidation(tags: readonly EventType[]) {
    const dueTags: EventType[] = [];
    for (const tag of tags) {
      if (timers.has(tag)) {
        delayedTags.add(tag);
      } else {
        dueTags.push(tag);
        timers.set(
          tag,
          setTimeout(() => endInterval(tag), throttleIntervalMs),
        );
      }
    }
    if (dueTags.length > 0) invalidate(dueTags);
  }

  return requestInvalidation;
}
