import type { Alert } from '@/api';

/** An alert with its text in the user's language. */
export type LocalizedAlert = Alert & { title: string; body: string };

export interface PushGateway {
  /** Asks for permission. Resolves with the device's push token, or null if it has none. */
  register(): Promise<string | null>;
  /** Reports each alert that is pushed to the device. Returns a function that removes `listener`. */
  onReceive(listener: (alert: Alert) => void): () => void;
  /** Displays `alert` as a notification. Does nothing without permission. */
  show(alert: LocalizedAlert): Promise<void>;
}
