import { copyLabImage, type LabImage } from './labImage';

/** A pixel with more chroma per lightness has a color of its own. */
const MAX_NEUTRAL_SATURATION = 0.075;
/** Lightness to this power weights a pixel, so that the brightest ones decide. */
const WEIGHT_EXPONENT = 6;
const MIN_MEAN_WEIGHT = 0.002;

/** Removes the share `strength` of the tint of the bright, nearly neutral pixels outside `mask`. */
export function correctColorCast(image: LabImage, mask: Uint8Array, strength: number): LabImage {
  const result = copyLabImage(image);
  const [l, a, b] = result.planes;
  const sums = { l: 0, a: 0, b: 0, weight: 0 };
  for (let index = 0; index < l.length; index++) {
    const chroma = Math.sqrt(a[index] ** 2 + b[index] ** 2);
    if (mask[index] || chroma > MAX_NEUTRAL_SATURATION * l[index]) continue;
    const weight = l[index] ** WEIGHT_EXPONENT;
    sums.l += l[index] * weight;
    sums.a += a[index] * weight;
    sums.b += b[index] * weight;
    sums.weight += weight;
  }
  if (sums.weight < MIN_MEAN_WEIGHT * l.length) return result;
  for (let index = 0; index < l.length; index++) {
    const scale = (strength * l[index]) / sums.l;
    a[index] -= sums.a * scale;
    b[index] -= sums.b * scale;
  }
  return result;
}
