import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Chip } from '../../../../components/Chip';
import { SegmentedControl, type SegmentOption } from '../../../../components/SegmentedControl';
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_TARGET,
  type Theme,
} from '../../../../constants/theme';
import {
  hasChanges,
  type CutoutEdit,
  type CutoutEditAction,
} from '../../../../utils/addItem/editor/editHistory';
import type { BrushMode } from '../../../../utils/addItem/editor/strokes';
import { useThemedStyles } from '../../../../utils/theme';
import { ToolButton } from './ToolButton';
import { ToolSlider } from './ToolSlider';

export type CutoutTool = BrushMode | 'rotate' | 'brighten';

const BRUSH_OPTIONS: SegmentOption<CutoutTool>[] = [
  { value: 'erase', label: 'Erase', icon: 'remove-circle' },
  { value: 'restore', label: 'Restore', icon: 'brush' },
];
const BRUSH_SIZE_RANGE = { min: 6, max: 44, step: 2 };
const BRIGHTNESS_PERCENT_RANGE = { min: -30, max: 60, step: 5 };

interface CutoutToolsProps {
  edit: CutoutEdit;
  tool: CutoutTool;
  brushSize: number;
  onToolChange: (tool: CutoutTool) => void;
  onBrushSizeChange: (brushSize: number) => void;
  dispatch: React.Dispatch<CutoutEditAction>;
}

export const CutoutTools: React.FC<CutoutToolsProps> = ({
  edit,
  tool,
  brushSize,
  onToolChange,
  onBrushSizeChange,
  dispatch,
}) => {
  const styles = useThemedStyles(createStyles);
  const brightnessPercent = Math.round((edit.brightness - 1) * 100);
  return (
    <Card padding={8} style={styles.card}>
      <SegmentedControl
        label="Brush"
        options={BRUSH_OPTIONS}
        value={tool}
        onChange={onToolChange}
      />
      {(tool === 'erase' || tool === 'restore') && (
        <ToolSlider
          label="Size"
          range={BRUSH_SIZE_RANGE}
          value={brushSize}
          onChange={onBrushSizeChange}
        >
          <View style={[styles.brush, { width: brushSize, height: brushSize }]} />
        </ToolSlider>
      )}
      {tool === 'brighten' && (
        <ToolSlider
          label="Light"
          range={BRIGHTNESS_PERCENT_RANGE}
          value={brightnessPercent}
          onChange={(percent) => dispatch({ type: 'brighten', brightness: 1 + percent / 100 })}
        >
          <AppText variant="footnote" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {`${brightnessPercent > 0 ? '+' : ''}${brightnessPercent}%`}
          </AppText>
        </ToolSlider>
      )}
      {tool === 'rotate' && (
        <View style={styles.turns}>
          <Chip
            role="button"
            icon="return-up-back"
            label="Turn left"
            onPress={() => dispatch({ type: 'rotate', degrees: -90 })}
          />
          <Chip
            role="button"
            icon="return-up-forward"
            label="Turn right"
            onPress={() => dispatch({ type: 'rotate', degrees: 90 })}
          />
        </View>
      )}
      <View style={styles.buttons}>
        <ToolButton
          icon="refresh"
          label="Rotate"
          isExpanded={tool === 'rotate'}
          onPress={() => onToolChange('rotate')}
        />
        <ToolButton
          icon="sunny-outline"
          label="Brighten"
          isExpanded={tool === 'brighten'}
          onPress={() => onToolChange('brighten')}
        />
        <ToolButton
          icon="play-skip-back-outline"
          label="Reset"
          isDisabled={!hasChanges(edit)}
          onPress={() => dispatch({ type: 'reset' })}
        />
      </View>
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.xs },
    brush: { borderRadius: radii.pill, backgroundColor: colors.textSecondary },
    turns: {
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.sm,
    },
    buttons: {
      flexDirection: 'row',
      paddingTop: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
