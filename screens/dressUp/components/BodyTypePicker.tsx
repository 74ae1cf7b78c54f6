import React from 'react';
import { StyleSheet, View } from 'react-native';
import {
  bodyTypeSchema,
  type AvatarTraits,
  type BodyShape,
  type BodyType,
} from '../../../common/sprite/schemas';
import { AppText } from '../../../components/AppText';
import { SelectableTile } from '../../../components/SelectableTile';
import { SpriteView } from '../../../components/SpriteView';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

const BODY_TYPE_LABELS: Record<BodyType, string> = {
  slim: 'Slim',
  standard: 'Standard',
  curvy: 'Curvy',
  athletic: 'Athletic',
};

interface BodyTypePickerProps {
  avatarTraits: AvatarTraits;
  bodyShape: BodyShape;
  onChange: (bodyType: BodyType) => void;
}

/** Shows each body type at the height and weight of `bodyShape`. */
export const BodyTypePicker: React.FC<BodyTypePickerProps> = ({
  avatarTraits,
  bodyShape,
  onChange,
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.picker}>
      <AppText variant="label">Body type</AppText>
      <View role="radiogroup" aria-label="Body type" style={styles.options}>
        {bodyTypeSchema.options.map((bodyType) => (
          <SelectableTile
            key={bodyType}
            isLabelVisible
            label={BODY_TYPE_LABELS[bodyType]}
            isSelected={bodyType === bodyShape.bodyType}
            onPress={() => onChange(bodyType)}
            style={styles.option}
          >
            <SpriteView
              isDeferred
              config={{
                avatarTraits,
                bodyShape: { ...bodyShape, bodyType },
                pose: 'stand',
                expression: 'smile',
                garments: [],
              }}
              scale={1}
            />
          </SelectableTile>
        ))}
      </View>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    picker: { gap: spacing.sm },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    option: { flexGrow: 1, paddingVertical: spacing.xs },
  });
