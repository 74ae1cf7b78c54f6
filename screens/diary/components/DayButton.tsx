import React from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { PressableScale } from '../../../components/PressableScale';
import { formatFullDate } from '../../../utils/dateFormats';
import { summarizeDay } from '../../../utils/diary/dayTexts';
import { DayTile } from './DayTile';

type DayButtonProps = Omit<React.ComponentProps<typeof DayTile>, 'isTripDay'> & {
  todayDate: string;
  tripName?: string;
  onOpen: (date: string) => void;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
};

export const DayButton: React.FC<DayButtonProps> = ({ tripName, onOpen, style, ...tileProps }) => {
  const { date, look, snaps, todayDate } = tileProps;
  const summary = summarizeDay(look, snaps.length, date > todayDate);
  return (
    <PressableScale
      aria-label={[formatFullDate(date), tripName, summary].filter(Boolean).join(', ')}
      onPress={() => onOpen(date)}
      style={style}
    >
      <DayTile {...tileProps} isTripDay={tripName !== undefined} />
    </PressableScale>
  );
};
