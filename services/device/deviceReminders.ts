import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminders } from '../Reminders';

const CHANNEL_ID = 'daily-reminder';

/** Android shows its permission prompt only once the app has a channel. */
export async function createReminderChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceReminders: Reminders = {
  async replaceReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (reminders.length > 0) await createReminderChannel();
    for (const { deliveryTime, title, body } of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliveryTime,
          channelId: CHANNEL_ID,
        },
      });
    }
  },
  subscribeToOpen(listener) {
    const handleResponse = (): void => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) handleResponse();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
