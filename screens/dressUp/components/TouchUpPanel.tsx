import React from 'react';
import { DEFAULT_BODY_SHAPE } from '../../../common/sprite/defaultAvatar';
import {
  ACCESSORY_COLORS,
  EYE_COLORS,
  HAIR_COLORS,
  SKIN_COLORS,
  type PaletteColor,
} from '../../../common/sprite/palettes';
import {
  avatarTraitsSchema,
  type AvatarTraits,
  type HairStyle,
  type SpriteConfig,
} from '../../../common/sprite/schemas';
import { AppText } from '../../../components/AppText';
import { TRAIT_LABELS } from '../../../utils/dressUp/traitLabels';
import { useTheme } from '../../../utils/theme';
import { EditorPanel } from './EditorPanel';
import { ChoiceRow, ColorRow } from './OptionRows';

type ColorTraitName = Extract<keyof AvatarTraits, `${string}Color`>;

const { hairStyle, faceShape, eyeShape, facialHair, glasses } = avatarTraitsSchema.shape;
const HAIR_ACCESSORY_TITLES: Partial<Record<HairStyle, string>> = {
  headscarf: 'Scarf colour',
  bun: 'Hair tie',
  ponytail: 'Hair tie',
};

interface TouchUpPanelProps {
  traits: AvatarTraits;
  /** The traits before any change. Their colours stay selectable. */
  originalTraits: AvatarTraits;
  onChange: (traits: AvatarTraits) => void;
}

export const TouchUpPanel: React.FC<TouchUpPanelProps> = ({ traits, originalTraits, onChange }) => {
  const { spacing } = useTheme();
  const hairAccessoryTitle = HAIR_ACCESSORY_TITLES[traits.hairStyle];

  function bindTrait<Name extends keyof AvatarTraits>(name: Name) {
    return {
      value: traits[name],
      onChange: (value: AvatarTraits[Name]) => onChange({ ...traits, [name]: value }),
    };
  }
  const renderColorRow = (
    title: string,
    name: ColorTraitName,
    palette: readonly PaletteColor[],
  ): React.ReactNode => (
    <ColorRow
      title={title}
      palette={palette}
      originalColor={originalTraits[name]}
      {...bindTrait(name)}
    />
  );
  const getHairConfig = (style: HairStyle): SpriteConfig => ({
    avatarTraits: { ...traits, hairStyle: style },
    bodyShape: DEFAULT_BODY_SHAPE,
    pose: 'stand',
    expression: 'smile',
    garments: [],
  });

  return (
    <EditorPanel title="Touch up">
      <ChoiceRow
        title="Hair"
        options={hairStyle.options}
        labels={TRAIT_LABELS.hairStyle}
        preview={{ crop: 'head', getConfig: getHairConfig }}
        {...bindTrait('hairStyle')}
      />
      {hairAccessoryTitle &&
        renderColorRow(hairAccessoryTitle, 'hairAccessoryColor', ACCESSORY_COLORS)}
      {renderColorRow('Hair colour', 'hairColor', HAIR_COLORS)}
      {renderColorRow('Skin', 'skinColor', SKIN_COLORS)}
      <ChoiceRow
        title="Glasses"
        options={glasses.options}
        labels={TRAIT_LABELS.glasses}
        {...bindTrait('glasses')}
      />
      {traits.glasses !== 'none' && renderColorRow('Frames', 'glassesColor', ACCESSORY_COLORS)}
      <ChoiceRow
        title="Face"
        options={faceShape.options}
        labels={TRAIT_LABELS.faceShape}
        {...bindTrait('faceShape')}
      />
      <ChoiceRow
        title="Eyes"
        options={eyeShape.options}
        labels={TRAIT_LABELS.eyeShape}
        {...bindTrait('eyeShape')}
      />
      {renderColorRow('Eye colour', 'eyeColor', EYE_COLORS)}
      <ChoiceRow
        title="Facial hair"
        options={facialHair.options}
        labels={TRAIT_LABELS.facialHair}
        {...bindTrait('facialHair')}
      />
      <ChoiceRow
        title="Earrings"
        options={['off', 'on']}
        labels={{ off: 'None', on: 'Earrings' }}
        value={traits.hasEarrings ? 'on' : 'off'}
        onChange={(value) => onChange({ ...traits, hasEarrings: value === 'on' })}
      />
      <AppText variant="footnote" color="textSecondary" style={{ marginHorizontal: spacing.lg }}>
        Friends see your name and pixel portrait, never your photo or measurements.
      </AppText>
    </EditorPanel>
  );
};
