import React from 'react';
import type { Category } from '../../../common/category';
import {
  getSecondColor,
  setBaseColor,
  setSecondColor,
} from '../../../common/garments/garmentColors';
import { ITEM_COLORS } from '../../../common/itemColors';
import {
  getDefaultLengths,
  getHemLengthOptions,
  hasSleeves,
  supportsPattern,
} from '../../../common/sprite/appearanceOptions';
import {
  SILHOUETTES_BY_CATEGORY,
  sleeveLengthSchema,
  type GarmentAppearance,
  type Silhouette,
  type SpriteConfig,
} from '../../../common/sprite/schemas';
import {
  HEM_LENGTH_LABELS,
  SILHOUETTE_LABELS,
  SLEEVE_LENGTH_LABELS,
} from '../../../utils/dressUp/garmentLabels';
import {
  choosePattern,
  getPatternChoice,
  listPatternChoices,
  PATTERN_LABELS,
} from '../../../utils/dressUp/patternChoices';
import { changeSilhouette, type PixelLook } from '../../../utils/dressUp/pixelLook';
import { ChoiceRow, ColorRow } from './OptionRows';

const GARMENT_COLORS = Object.entries(ITEM_COLORS).map(([name, color]) => ({ name, color }));

interface PixelLookOptionsProps {
  category: Category;
  look: PixelLook;
  original: GarmentAppearance;
  getConfig: (appearance: GarmentAppearance) => SpriteConfig;
  onChange: (look: PixelLook) => void;
}

/** The rows that apply to `category`. */
export const PixelLookOptions: React.FC<PixelLookOptionsProps> = ({
  category,
  look,
  original,
  getConfig,
  onChange,
}) => {
  const { appearance } = look;
  const lengths = { ...getDefaultLengths(appearance.silhouette), ...appearance };
  const hemLengths = getHemLengthOptions(category, appearance.silhouette);
  const updateAppearance = (changes: Partial<GarmentAppearance>): void =>
    onChange({ ...look, appearance: { ...appearance, ...changes } });
  const applySilhouette = (silhouette: Silhouette): GarmentAppearance =>
    changeSilhouette(appearance, silhouette, original);

  return (
    <>
      <ChoiceRow<Silhouette>
        title="Shape"
        options={SILHOUETTES_BY_CATEGORY[category]}
        labels={SILHOUETTE_LABELS}
        value={appearance.silhouette}
        onChange={(silhouette) => updateAppearance(applySilhouette(silhouette))}
        preview={{
          crop: category === 'top' ? 'bust' : 'full',
          getConfig: (silhouette) => getConfig(applySilhouette(silhouette)),
          hasLabels: true,
        }}
      />
      <ColorRow
        title="Colour"
        palette={GARMENT_COLORS}
        originalColor={original.baseColor}
        value={appearance.baseColor}
        onChange={(color) => updateAppearance(setBaseColor(appearance, color))}
      />
      {supportsPattern(category) && (
        <ChoiceRow
          title="Pattern"
          options={listPatternChoices(look)}
          labels={PATTERN_LABELS}
          value={getPatternChoice(look)}
          onChange={(choice) => onChange(choosePattern(look, choice))}
        />
      )}
      <ColorRow
        title="Second colour"
        palette={GARMENT_COLORS}
        originalColor={getSecondColor({ category, appearance: original }) ?? ITEM_COLORS.White}
        value={getSecondColor({ category, appearance }) ?? ''}
        onChange={(color) => updateAppearance(setSecondColor({ category, appearance }, color))}
      />
      {hasSleeves(category) && lengths.sleeveLength && (
        <ChoiceRow
          title="Sleeves"
          options={sleeveLengthSchema.options}
          labels={SLEEVE_LENGTH_LABELS}
          value={lengths.sleeveLength}
          onChange={(sleeveLength) => updateAppearance({ sleeveLength })}
        />
      )}
      {hasSleeves(category) && lengths.sleeveLength !== 'none' && (
        <ColorRow
          title="Sleeve colour"
          palette={[
            { name: 'Same as the body', color: appearance.baseColor },
            ...GARMENT_COLORS.filter(({ color }) => color !== appearance.baseColor),
          ]}
          originalColor={original.sleeveColor ?? appearance.baseColor}
          value={appearance.sleeveColor ?? appearance.baseColor}
          onChange={(color) =>
            updateAppearance({ sleeveColor: color === appearance.baseColor ? undefined : color })
          }
        />
      )}
      {hemLengths.length > 0 && lengths.hemLength && (
        <ChoiceRow
          title="Length"
          options={hemLengths}
          labels={HEM_LENGTH_LABELS}
          value={lengths.hemLength}
          onChange={(hemLength) => updateAppearance({ hemLength })}
        />
      )}
    </>
  );
};
