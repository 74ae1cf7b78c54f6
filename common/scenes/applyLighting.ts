import type { Rgb } from '../sprite/colorRamps';
import { clampValue, interpolateLinear } from '../sprite/interpolation';
import type { TimeOfDay } from './sceneConfig';
import type { Shade } from './sceneLibrary';

/** Maps each channel to `value * gain + lift`. */
interface Grade {
  gain: Rgb;
  lift: Rgb;
}

interface Lighting {
  interior: Grade;
  exterior: Grade;
  lamp: Grade;
  sunlight?: Grade;
  /** The share of `lamp` at each lamp level. Level 1, the wide pool, shows only at night. */
  lampFractions: number[];
}

const NEUTRAL: Grade = { gain: [1, 1, 1], lift: [0, 0, 0] };
const GOLDEN: Grade = { gain: [0.96, 0.87, 0.76], lift: [12, 2, 20] };
const LIGHTINGS: Record<TimeOfDay, Lighting> = {
  day: {
    interior: NEUTRAL,
    exterior: NEUTRAL,
    lamp: { gain: [0.9, 0.9, 0.86], lift: [28, 25, 20] },
    sunlight: { gain: [0.92, 0.92, 0.9], lift: [24, 23, 18] },
    lampFractions: [0, 0, 0.5, 1],
  },
  golden: {
    interior: GOLDEN,
    exterior: GOLDEN,
    lamp: { gain: [0.84, 0.83, 0.68], lift: [48, 32, 24] },
    sunlight: { gain: [0.86, 0.83, 0.72], lift: [50, 29, 26] },
    lampFractions: [0, 0, 0.5, 1],
  },
  night: {
    interior: { gain: [0.68, 0.61, 0.66], lift: [8, 4, 24] },
    exterior: { gain: [0.43, 0.46, 0.6], lift: [6, 8, 34] },
    lamp: { gain: [0.95, 0.87, 0.7], lift: [22, 14, 16] },
    lampFractions: [0, 1 / 3, 2 / 3, 1],
  },
};

/** Returns `color`, the unlit color of `shade`, as it looks at `timeOfDay`. */
export function applyLighting(
  color: Rgb,
  { material, lampLevel, isSunlit }: Shade,
  timeOfDay: TimeOfDay,
  isIndoor: boolean,
): Rgb {
  if (material.isEmissive) return color;
  const { interior, exterior, lamp, sunlight, lampFractions } = LIGHTINGS[timeOfDay];
  const sceneGrade = (isSunlit && sunlight) || (isIndoor ? interior : exterior);
  const ambient = material.isExterior ? exterior : sceneGrade;
  const lampFraction = material.isExterior ? 0 : lampFractions[lampLevel];
  return color.map((value, channel) => {
    const applyGrade = ({ gain, lift }: Grade): number => value * gain[channel] + lift[channel];
    const litValue = interpolateLinear(applyGrade(ambient), applyGrade(lamp), lampFraction);
    return Math.round(clampValue(litValue, 0, 255));
  });
}
