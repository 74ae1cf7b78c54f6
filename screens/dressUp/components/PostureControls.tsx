import React, { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { expressionSchema, poseSchema } from '../../../common/sprite/schemas';
import { SelectableTile } from '../../../components/SelectableTile';
import { Sheet } from '../../../components/Sheet';
import { EXPRESSION_LABELS, POSE_LABELS } from '../../../constants/postureLabels';
import type { Item } from '../../../types/records';
import type { Posture } from '../../../utils/outfitKinds';
import { SketchView } from '../../components/SketchView';
import { StageButton } from './StageButton';

/** From this window width, three tiles fit a sprite at the larger scale. */
const WIDE_WINDOW_WIDTH = 360;

interface PostureControlsProps {
  posture: Posture;
  /** What the avatar wears on the tiles. */
  items: Item[];
  onChange: (posture: Posture) => void;
}

/** The Pose and Expression buttons, each with its sheet of tiles. */
export const PostureControls: React.FC<PostureControlsProps> = ({ posture, items, onChange }) => {
  const [openField, setOpenField] = useState<keyof Posture | null>(null);
  const isWindowWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const closeSheet = (): void => setOpenField(null);

  const renderSheet = (
    field: keyof Posture,
    title: string,
    options: { label: string; posture: Posture }[],
  ): React.ReactNode => (
    <Sheet hasTitleBar label={title} isVisible={openField === field} onClose={closeSheet}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <SelectableTile
            key={option.label}
            isLabelVisible
            label={option.label}
            isSelected={option.posture[field] === posture[field]}
            onPress={() => {
              closeSheet();
              onChange(option.posture);
            }}
            style={styles.option}
          >
            <SketchView
              isDeferred
              items={items}
              posture={option.posture}
              crop={field === 'pose' ? 'full' : 'head'}
              scale={field === 'pose' ? (isWindowWide ? 1.5 : 1) : isWindowWide ? 2 : 1.5}
            />
          </SelectableTile>
        ))}
      </View>
    </Sheet>
  );

  return (
    <>
      <StageButton
        icon="body-outline"
        label={POSE_LABELS[posture.pose]}
        accessibilityLabel={`Pose: ${POSE_LABELS[posture.pose]}`}
        onPress={() => setOpenField('pose')}
      />
      <StageButton
        icon="happy-outline"
        label={EXPRESSION_LABELS[posture.expression]}
        accessibilityLabel={`Expression: ${EXPRESSION_LABELS[posture.expression]}`}
        onPress={() => setOpenField('expression')}
      />
      {renderSheet(
        'pose',
        'Pose',
        poseSchema.options.map((pose) => ({
          label: POSE_LABELS[pose],
          posture: { ...posture, pose },
        })),
      )}
      {renderSheet(
        'expression',
        'Expression',
        expressionSchema.options.map((expression) => ({
          label: EXPRESSION_LABELS[expression],
          posture: { ...posture, expression },
        })),
      )}
    </>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: { flexBasis: '30%', flexGrow: 1, paddingTop: 8 },
});
