import type { Reminders } from '../../services/Reminders';

/** A closed page cannot show a notification, so the schedule is only logged. */
export const browserReminders: Reminders = {
  replaceReminders(reminders) {
    const firstReminder = reminders.at(0);
    if (firstReminder) console.info('Next reminder:', new Date(firstReminder.deliveryTime));
    return Promise.resolve();
  },
  subscribeToOpen: () => () => undefined,
};
