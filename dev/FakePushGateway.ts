import type { Alert } from '@/api';
import type { LocalizedAlert, NotificationTray, PushGateway } from '@/services';

interface FakePushGatewayOptions {
  /** What `register` yields. */
  token?: string | null;
  isPermissionDenied?: boolean;
}

/** Emits scripted alerts, and keeps the notifications that a phone would display. */
export class FakePushGateway implements PushGateway, NotificationTray {
  shownAlerts: LocalizedAlert[] = [];
  private readonly receiveListeners = new Set<(alert: Alert) => void>();
  private readonly pressListeners = new Set<(alertId: string) => void>();

  constructor(private readonly options: FakePushGatewayOptions = {}) {}

  register() {
    return Promise.resolve(this.options.isPermissionDenied ? null : (this.options.token ?? null));
  }

  onReceive(listener: (alert: Alert) => void) {
    this.receiveListeners.add(listener);
    return () => void this.receiveListeners.delete(listener);
  }

  show(alert: LocalizedAlert) {
    if (!this.options.isPermissionDenied) this.shownAlerts.push(alert);
    return Promise.resolve();
  }

  onPress(listener: (alertId: string) => void) {
    this.pressListeners.add(listener);
    return () => void this.pressListeners.delete(listener);
  }

  clear() {
    this.shownAlerts = [];
    return Promise.resolve();
  }

  /** Delivers `alerts` in order, as a push service would. */
  emitAlerts(...alerts: Alert[]): void {
    for (const alert of alerts) this.receiveListeners.forEach((listener) => listener(alert));
  }

  pressNotification(alertId: string): void {
    this.pressListeners.forEach((listener) => listener(alertId));
  }
}
