import {
  ACCESSORY_COLORS,
  EYE_COLORS,
  HAIR_COLORS,
  LIPSTICK_COLORS,
  SKIN_COLORS,
  type PaletteColor,
} from '../../common/sprite/palettes';
import {
  HAIR_STYLES_BY_GROUP,
  type AvatarTraits,
  type HairStyleGroup,
} from '../../common/sprite/schemas';
import type { TraitName } from '../../common/traitCorrections';
import { HAIR_GROUP_LABELS, TRAIT_LABELS, type ChoiceTraitName } from './traitLabels';

/** Skin is first, so that confirming a tone takes one tap. */
export const TOUCH_UP_TABS = ['Skin', 'Hair', 'Face', 'Eyes', 'Glasses'] as const;
export type TouchUpTab = (typeof TOUCH_UP_TABS)[number];

const ACCESSORY_TITLES: Partial<Record<HairStyleGroup, string>> = {
  tied: 'Hair tie colour',
  covered: 'Fabric colour',
};

export interface ColorChoice {
  title: string;
  name: Extract<TraitName, `${string}Color`>;
  palette: readonly PaletteColor[];
  /** The swatch that removes an optional colour. */
  unsetOption?: PaletteColor;
}

export interface TileOption {
  label: string;
  isSelected: boolean;
  /** What the tile shows. */
  preview: Partial<AvatarTraits>;
  /** What a press changes. */
  changes: Partial<AvatarTraits>;
}

export interface TileGroup {
  title: string;
  role: 'radio' | 'checkbox';
  options: TileOption[];
  /** Shown between the title and the tiles. */
  colorChoice?: ColorChoice;
}

interface TabOptions {
  /** The colour that concerns the whole tab. */
  colorChoice?: ColorChoice;
  tileGroups: TileGroup[];
}

function createChoiceGroup(
  traits: AvatarTraits,
  title: string,
  name: ChoiceTraitName,
  values: readonly (string | undefined)[] = Object.keys(TRAIT_LABELS[name]),
): TileGroup {
  const labels: Record<string, string> = TRAIT_LABELS[name];
  const options = values.map((value) => ({
    label: value ? labels[value] : 'Natural',
    isSelected: traits[name] === value,
    preview: { [name]: value },
    changes: { [name]: value },
  }));
  return { title, role: 'radio', options };
}

function createToggleGroup(
  traits: AvatarTraits,
  title: string,
  labels: Partial<Record<Extract<TraitName, `has${string}`>, string>>,
): TileGroup {
  const options = Object.entries(labels).map(([name, label]) => {
    const isSelected = traits[name as keyof typeof labels] === true;
    return { label, isSelected, preview: { [name]: true }, changes: { [name]: !isSelected } };
  });
  return { title, role: 'checkbox', options };
}

function listHairGroups(traits: AvatarTraits): TileGroup[] {
  return (Object.keys(HAIR_STYLES_BY_GROUP) as HairStyleGroup[]).map((group) => {
    const title = ACCESSORY_TITLES[group];
    return {
      ...createChoiceGroup(
        traits,
        HAIR_GROUP_LABELS[group],
        'hairStyle',
        HAIR_STYLES_BY_GROUP[group],
      ),
      ...(title && {
        colorChoice: { title, name: 'hairAccessoryColor', palette: ACCESSORY_COLORS },
      }),
    };
  });
}

function listFaceGroups(traits: AvatarTraits): TileGroup[] {
  const unsetOption = { name: 'No lipstick', color: traits.skinColor };
  return [
    createChoiceGroup(traits, 'Face shape', 'faceShape'),
    createChoiceGroup(traits, 'Facial hair', 'facialHair'),
    {
      ...createToggleGroup(traits, 'Lipstick and extras', {
        hasGrin: 'Big smile',
        hasEarrings: 'Earrings',
      }),
      colorChoice: {
        title: 'Lipstick',
        name: 'lipstickColor',
        palette: LIPSTICK_COLORS,
        unsetOption,
      },
    },
  ];
}

function listEyeGroups(traits: AvatarTraits): TileGroup[] {
  const unsetOption = { name: 'Same as hair', color: traits.hairColor };
  const browShapes = [undefined, ...Object.keys(TRAIT_LABELS.eyebrowShape)];
  return [
    {
      ...createChoiceGroup(traits, 'Eyes', 'eyeShape'),
      colorChoice: { title: 'Eye colour', name: 'eyeColor', palette: EYE_COLORS },
    },
    {
      ...createChoiceGroup(traits, 'Brows', 'eyebrowShape', browShapes),
      colorChoice: {
        title: 'Brow colour',
        name: 'eyebrowColor',
        palette: HAIR_COLORS,
        unsetOption,
      },
    },
  ];
}

export function getTabOptions(tab: TouchUpTab, traits: AvatarTraits): TabOptions {
  switch (tab) {
    case 'Skin':
      return {
        colorChoice: { title: 'Skin tone', name: 'skinColor', palette: SKIN_COLORS },
        tileGroups: [
          createToggleGroup(traits, 'Details', {
            hasFreckles: 'Freckles',
            hasSmileLines: 'Smile lines',
            hasForeheadLines: 'Forehead lines',
          }),
        ],
      };
    case 'Hair':
      return {
        colorChoice: { title: 'Hair colour', name: 'hairColor', palette: HAIR_COLORS },
        tileGroups: listHairGroups(traits),
      };
    case 'Face':
      return { tileGroups: listFaceGroups(traits) };
    case 'Eyes':
      return { tileGroups: listEyeGroups(traits) };
    case 'Glasses':
      return {
        tileGroups: [
          {
            ...createChoiceGroup(traits, 'Frames', 'glasses'),
            colorChoice: { title: 'Frame colour', name: 'glassesColor', palette: ACCESSORY_COLORS },
          },
        ],
      };
  }
}
