import React from 'react';
import { View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { useTheme } from '../../../utils/theme';
import { DatePicker } from './DatePicker';

interface DateSheetProps {
  isVisible: boolean;
  selectedDate: string;
  /** The last day that can be chosen. */
  todayDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export const DateSheet: React.FC<DateSheetProps> = ({
  isVisible,
  selectedDate,
  todayDate,
  onSelect,
  onClose,
}) => {
  const { spacing } = useTheme();
  return (
    <Sheet hasTitleBar label="Which day?" isVisible={isVisible} onClose={onClose}>
      <View style={{ marginHorizontal: -spacing.lg }}>
        <DatePicker
          startDate={selectedDate}
          maxDate={todayDate}
          onSelect={(date) => {
            onSelect(date);
            onClose();
          }}
        />
      </View>
    </Sheet>
  );
};
