import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import { InlineMessage } from '../../../components/InlineMessage';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { useDailyReminder } from '../../../hooks/diary/useDailyReminder';
import { formatClockTime } from '../../../utils/dateFormats';

/** Half hours while people get dressed, and some later hours for logging the day. */
const TIMES = [
  ...['05', '06', '07', '08', '09'].flatMap((hour) => [`${hour}:00`, `${hour}:30`]),
  ...['10', '12', '18', '19', '20', '21', '22'].map((hour) => `${hour}:00`),
];

/** The reminder's switch and, while it is on, its time. */
export const DailyReminderRows: React.FC = () => {
  const { setting, permission, change } = useDailyReminder();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { isEnabled, time } = setting;
  const allowAction =
    permission.status === 'denied'
      ? { label: 'Open Settings', onPress: permission.openSettings }
      : { label: 'Allow', onPress: () => change.runAction({ isEnabled: true }) };

  return (
    <>
      <ListRow
        icon="notifications-outline"
        title="Daily reminder"
        subtitle="Skipped once your day is logged"
        switchValue={isEnabled}
        isBusy={change.isRunning}
        onPress={() => change.runAction({ isEnabled: !isEnabled })}
      />
      {isEnabled && permission.status !== null && permission.status !== 'granted' && (
        <InlineMessage
          tone="warning"
          message="Notifications are off for Pixdrobe, so the reminder can’t appear."
          action={allowAction}
          style={styles.warning}
        />
      )}
      {isEnabled && (
        <ListRow
          icon="time-outline"
          title="Remind me at"
          value={formatClockTime(time)}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        title="Remind me at"
        options={TIMES.map((value) => ({ value, label: formatClockTime(value) }))}
        value={time}
        onSelect={(value) => change.runAction({ time: value })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({ warning: { marginHorizontal: 12, marginBottom: 4 } });
