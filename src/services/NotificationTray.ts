/** The notifications that PushGateway has displayed. */
export interface NotificationTray {
  /** Also reports the press that launched the app. Returns a function that removes `listener`. */
  onPress(listener: (alertId: string) => void): () => void;
  clear(): Promise<void>;
}
