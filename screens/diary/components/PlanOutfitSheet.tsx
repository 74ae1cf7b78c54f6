import React, { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { Sheet } from '../../../components/Sheet';
import { useDayLooks } from '../../../hooks/diary/useDayLooks';
import { useDayOutfitActions } from '../../../hooks/diary/useDayOutfitActions';
import { useTodayDate } from '../../../hooks/useTodayDate';
import type { Outfit } from '../../../types/records';
import { addDays } from '../../../utils/calendarDates';
import { getLookName } from '../../../utils/diary/dayLooks';
import { getSaveLabel } from '../../../utils/diary/dayTexts';
import { createWornOutfit } from '../../../utils/diary/wornOutfits';
import { useTheme } from '../../../utils/theme';
import { DatePicker } from './DatePicker';

interface PlanOutfitSheetProps {
  outfit: Outfit;
  onClose: () => void;
}

/** Puts `outfit` on a day, by default tomorrow. It is open while it is mounted. */
export const PlanOutfitSheet: React.FC<PlanOutfitSheetProps> = ({ outfit, onClose }) => {
  const { spacing } = useTheme();
  const todayDate = useTodayDate();
  const [date, setDate] = useState(addDays(todayDate, 1));
  const dayLook = useDayLooks().get(date);
  const { save } = useDayOutfitActions(date, dayLook, onClose);

  return (
    <Sheet
      hasTitleBar
      isVisible
      label="Which day?"
      onClose={onClose}
      footer={
        <>
          {save.errorMessage && <InlineMessage message={save.errorMessage} />}
          <Button
            label={getSaveLabel(date, todayDate)}
            isBusy={save.isRunning}
            onPress={() =>
              save.runAction({ wornOutfit: createWornOutfit(outfit), isComposed: false })
            }
          />
        </>
      }
    >
      <View style={{ marginHorizontal: -spacing.lg }}>
        <DatePicker startDate={date} onSelect={setDate} />
      </View>
      <AppText variant="footnote" color="textSecondary" align="center" aria-live="polite">
        {dayLook ? `This replaces ${getLookName(dayLook)}.` : 'This day has no outfit yet.'}
      </AppText>
    </Sheet>
  );
};
