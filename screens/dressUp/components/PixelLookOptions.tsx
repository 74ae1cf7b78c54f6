import React from 'react';
import type { Category } from '../../../common/category';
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
import { ListRow } from '../../../components/ListRow';
import {
  HEM_LENGTH_LABELS,
  SILHOUETTE_LABELS,
  SLEEVE_LENGTH_LABELS,
} from '../../../utils/dressUp/garmentLabels';
import { changeSilhouette, togglePattern, type PixelLook } from '../../../utils/dressUp/pixelLook';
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
  const { appearance, hiddenPattern } = look;
  const lengths = { ...getDefaultLengths(appearance.silhouette), ...appearance };
  const hemLengths = getHemLengthOptions(category, appearance.silhouette);
  const hasPattern = supportsPattern(category) && Boolean(appearance.pattern ?? hiddenPattern);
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
          crop: category === 'top' || category === 'accessory' ? 'bust' : 'full',
          getConfig: (silhouette) => getConfig(applySilhouette(silhouette)),
          hasLabels: true,
        }}
      />
      <ColorRow
        title="Colour"
        palette={GARMENT_COLORS}
        originalColor={original.baseColor}
        value={appearance.baseColor}
        onChange={(baseColor) => updateAppearance({ baseColor })}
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
      {original.sleeveColor && (
        <ColorRow
          title="Sleeve colour"
          palette={[
            { name: 'Same as the body', color: appearance.baseColor },
            ...GARMENT_COLORS.filter(({ color }) => color !== appearance.baseColor),
          ]}
          originalColor={original.sleeveColor}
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
      {hasPattern && (
        <ListRow
          title="Show the pattern"
          switchValue={appearance.pattern !== undefined}
          onPress={() => onChange(togglePattern(look))}
        />
      )}
    </>
  );
};
