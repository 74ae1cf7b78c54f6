import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SPRITE_HEIGHT } from '../../../common/sprite/schemas';
import { WORDMARK_FONT_FAMILY } from '../../../components/appFonts';
import { Illustration } from '../../../components/Illustration';
import { ILLUSTRATIONS } from '../../../constants/illustrations';
import { THEMES } from '../../../constants/theme';
import { formatShortWeekday } from '../../../utils/dateFormats';
import { splitIntoRows, type DatedLook } from '../../../utils/diary/posterLooks';
import { LookSprite } from './LookSprite';

/** Exported pixels per art pixel. */
const EXPORT_SCALE = 6;
const { width: POSTER_WIDTH, height: POSTER_HEIGHT } = ILLUSTRATIONS['poster-week'];
export const WEEK_POSTER_SIZE = {
  widthPx: POSTER_WIDTH * EXPORT_SCALE,
  heightPx: POSTER_HEIGHT * EXPORT_SCALE,
};

// Lengths in art pixels.
const SUBTITLE_Y = 60;
const WORDMARK_Y = 302;
/** The two paths that the rows stand on. */
const ROW_BASELINES = [184, 287];
/** The distance between neighbours, which shrinks for a row of four. */
const MAX_COLUMN_WIDTH = 52;
const ROW_WIDTH = 168;

const INK_COLOR = '#343A63';
const WORDMARK_COLOR = '#1F5A2E';

interface WeekPosterProps {
  subtitle: string;
  looks: DatedLook[];
  /** The size of one exported pixel, in points. */
  pointsPerPixel: number;
}

/** The week's looks lined up in a park. It shows sprites only, never photos. */
export const WeekPoster: React.FC<WeekPosterProps> = ({ subtitle, looks, pointsPerPixel }) => {
  const scale = EXPORT_SCALE * pointsPerPixel;

  const renderRows = (
    offsetY: number,
    renderCell: (datedLook: DatedLook) => React.ReactNode,
  ): React.ReactNode =>
    splitIntoRows(looks).map((row, rowIndex) => {
      const width = Math.min(MAX_COLUMN_WIDTH, ROW_WIDTH / row.length) * scale;
      return (
        <View
          key={rowIndex}
          style={[styles.line, { top: (ROW_BASELINES[rowIndex] + offsetY) * scale }]}
        >
          {row.map((datedLook) => (
            <View key={datedLook.date} style={[styles.cell, { width }]}>
              {renderCell(datedLook)}
            </View>
          ))}
        </View>
      );
    });

  return (
    <>
      <Illustration name="poster-week" scale={scale} />
      <View style={[styles.line, { top: SUBTITLE_Y * scale, paddingHorizontal: 12 * scale }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          style={[styles.text, styles.subtitle, { fontSize: 7 * scale }]}
        >
          {subtitle}
        </Text>
      </View>
      {renderRows(-SPRITE_HEIGHT, ({ look }) => (
        <LookSprite look={look} scale={scale} />
      ))}
      {renderRows(1, ({ date }) => (
        <View style={[styles.dayLabel, { width: 22 * scale, height: 9 * scale }]}>
          <Text allowFontScaling={false} style={[styles.text, { fontSize: 5.5 * scale }]}>
            {formatShortWeekday(date)}
          </Text>
        </View>
      ))}
      <View style={[styles.line, { top: WORDMARK_Y * scale }]}>
        <Text allowFontScaling={false} style={[styles.wordmark, { fontSize: 12 * scale }]}>
          Pixdrobe
        </Text>
      </View>
    </>
  );
};

const { colors, radii } = THEMES.light;

const styles = StyleSheet.create({
  line: { position: 'absolute', right: 0, left: 0, flexDirection: 'row', justifyContent: 'center' },
  cell: { alignItems: 'center' },
  text: { color: INK_COLOR, fontWeight: '700', textAlign: 'center' },
  subtitle: { flex: 1 },
  dayLabel: { justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.surface },
  wordmark: { color: WORDMARK_COLOR, fontFamily: WORDMARK_FONT_FAMILY },
});
