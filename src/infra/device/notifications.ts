export interface LocalNotification {
  id: string;
  /** Plain text. */
  title: string;
  /** Plain text; may span several lines. */
  body: string;
  /** In-app link path, such as `/due`, that a tap opens. */
  link: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Prompts when the system still allows it, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. Rejects when `timestamp` is in the past. */
  scheduleNotification(notification: LocalNotification, timestamp: number): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  cancelScheduled(ids: readonly string[]): Promise<void>;
  /** Cancels pending notifications and removes displayed ones. */
  cancelAll(): Promise<void>;
  /**
   * Reports the `link` of each tapped notification. A tap that happened while nothing was
   * subscribed, such as the one that launched the app, is reported once to the next listener.
   * Returns the function that unsubscribes `listener`.
   */
  subscribeToTaps(listener: (link: string) => void): () => void;
}
