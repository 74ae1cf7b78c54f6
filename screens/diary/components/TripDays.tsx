import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/ChipRow';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import { formatFullDate, formatShortDay } from '../../../utils/dateFormats';
import type { DayLooks } from '../../../utils/diary/dayLooks';
import { summarizeDay } from '../../../utils/diary/dayTexts';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { LookTile } from './LookTile';

interface TripDaysProps {
  dates: string[];
  todayDate: string;
  dayLooks: DayLooks;
  onOpenDay: (date: string) => void;
}

export const TripDays: React.FC<TripDaysProps> = ({ dates, todayDate, dayLooks, onOpenDay }) => {
  const styles = useThemedStyles(createStyles);
  const { spacing } = useTheme();
  return (
    <ChipRow label="Days" parentPadding={spacing.md}>
      {dates.map((date) => {
        const look = dayLooks.get(date);
        return (
          <PressableScale
            key={date}
            aria-label={`${formatFullDate(date)}, ${summarizeDay(look, 0, date > todayDate)}`}
            onPress={() => onOpenDay(date)}
            style={styles.day}
          >
            {look ? (
              <LookTile look={look} scale={1} style={styles.tile} />
            ) : (
              <View style={[styles.tile, styles.emptyTile]}>
                <Icon name="add" color="primaryText" />
              </View>
            )}
            <AppText
              variant="footnoteStrong"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {formatShortDay(date)}
            </AppText>
          </PressableScale>
        );
      })}
    </ChipRow>
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    day: { gap: 6 },
    tile: { width: 77, height: 112 },
    emptyTile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderRadius: radii.tile,
      borderColor: colors.primary,
    },
  });
