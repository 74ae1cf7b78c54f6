import { useEffect } from 'react';
import { createReminderSettingStore } from '../../stores/plannerStores';
import type { ReminderSetting } from '../../types/plannerRecords';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { usePermission, type Permission } from '../usePermission';
import { useRecords } from '../useRecords';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

const DEFAULT_SETTING: ReminderSetting = { id: 'daily', isEnabled: false, time: '08:00' };

interface DailyReminder {
  setting: ReminderSetting;
  permission: Permission;
  /** Enabling asks for the permission. The choice is kept if the user refuses it. */
  change: AsyncAction<[Partial<ReminderSetting>]>;
}

export function useDailyReminder(): DailyReminder {
  const store = useSession().getStore(createReminderSettingStore);
  const setting = useRecords(createReminderSettingStore).records.at(0) ?? DEFAULT_SETTING;
  const permission = usePermission('notifications');
  const change = useAsyncAction(async (changes: Partial<ReminderSetting>) => {
    if (changes.isEnabled) await permission.requestPermission();
    await store.saveRecord({ ...setting, ...changes });
  });
  return { setting, permission, change };
}

/** Opens Today when the user taps a reminder. */
export function useReminderLink(): void {
  const { reminders } = useServices();
  const navigation = useAppNavigation();
  useEffect(
    () => reminders.subscribeToOpen(() => navigation.popTo('Tabs', { screen: 'Today' })),
    [reminders, navigation],
  );
}
