import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { Expression, Figure, Pose } from '../../../common/sprite/schemas';
import { CROP_SIZES, type SpriteCrop } from '../../../common/sprite/spriteCrops';
import { AppText } from '../../../components/AppText';
import { SelectableTile } from '../../../components/SelectableTile';
import { SpriteView } from '../../../components/SpriteView';
import type { Theme } from '../../../constants/theme';
import type { OutfitSlots } from '../../../hooks/dressUp/useOutfitSlots';
import { useThemedStyles } from '../../../utils/theme';

const POSE_LABELS: Record<Pose, string> = {
  stand: 'Stand',
  peace: 'Peace',
  heart: 'Heart',
  wave: 'Wave',
  hips: 'Hands on hips',
  cheer: 'Cheer',
};

const EXPRESSION_LABELS: Record<Expression, string> = {
  smile: 'Smile',
  laugh: 'Laugh',
  wink: 'Wink',
  cool: 'Cool',
  surprised: 'Surprised',
  sleepy: 'Sleepy',
};

interface FigureOptionRowProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  crop: SpriteCrop;
  getFigure: (value: Value) => Figure;
}

function FigureOptionRow<Value extends string>({
  title,
  labels,
  value,
  onChange,
  crop,
  getFigure,
}: FigureOptionRowProps<Value>): React.ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.picker}>
      <AppText variant="footnoteStrong">
        {title}
        <AppText variant="footnote" color="textSecondary">{`  ${labels[value]}`}</AppText>
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {(Object.keys(labels) as Value[]).map((option) => (
          <SelectableTile
            key={option}
            label={labels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, { height: CROP_SIZES[crop].height }]}
          >
            <SpriteView
              isDeferred
              config={{ ...getFigure(option), garments: [] }}
              crop={crop}
              scale={1}
            />
          </SelectableTile>
        ))}
      </View>
    </View>
  );
}

interface FigurePickersProps {
  slots: Pick<OutfitSlots, 'figure' | 'setPose' | 'setExpression'>;
}

/** The pose and expression pickers, drawn with the user's own avatar. */
export const FigurePickers: React.FC<FigurePickersProps> = ({ slots }) => {
  const styles = useThemedStyles(createStyles);
  const { figure, setPose, setExpression } = slots;
  return (
    <View style={styles.pickers}>
      <FigureOptionRow
        title="Pose"
        labels={POSE_LABELS}
        value={figure.pose}
        onChange={setPose}
        crop="bust"
        getFigure={(pose) => ({ ...figure, pose, expression: 'smile' })}
      />
      <FigureOptionRow
        title="Expression"
        labels={EXPRESSION_LABELS}
        value={figure.expression}
        onChange={setExpression}
        crop="head"
        getFigure={(expression) => ({ ...figure, pose: 'stand', expression })}
      />
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    pickers: { gap: spacing.sm },
    picker: { gap: spacing.xs },
    options: { flexDirection: 'row', gap: spacing.xs },
    option: { flex: 1 },
  });
