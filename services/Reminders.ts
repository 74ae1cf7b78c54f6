export interface Reminder {
  /** Epoch milliseconds. */
  deliveryTime: number;
  title: string;
  body: string;
}

/** Local notifications. They need the 'notifications' permission and no server. */
export interface Reminders {
  /** Cancels every pending reminder, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Calls `listener` when the user opens a reminder, also one that launched the app. */
  subscribeToOpen(listener: () => void): () => void;
}
