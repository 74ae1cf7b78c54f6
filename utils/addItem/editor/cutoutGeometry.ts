import {
  UPLOAD_PHOTO_SIZE_PX,
  type Box,
  type CutoutSource,
  type RotationDegrees,
} from '../../../common/aiJobs';
import { clampValue } from '../../../common/sprite/interpolation';
import { fitImageSize, type ImageSize } from '../../fitImageSize';

const UNIT_BOX: Box = { x: 0, y: 0, width: 1, height: 1 };

/** The source of an image that has no known photo: the image itself. */
export const OWN_SOURCE: CutoutSource = { box: UNIT_BOX, rotationDegrees: 0 };

/** The editable area: the cut-out and the photo around it, turned as the cut-out is. */
export interface EditorArea {
  source: CutoutSource;
  sizePx: ImageSize;
  /** The cut-out and the whole turned photo, in fractions of the area. */
  imageBox: Box;
  photoBox: Box;
}

export function addRotation(degrees: RotationDegrees, addedDegrees: number): RotationDegrees {
  return ((degrees + addedDegrees + 360) % 360) as RotationDegrees;
}

export function rotateSize(size: ImageSize, degrees: RotationDegrees): ImageSize {
  return degrees % 180 === 0 ? size : { width: size.height, height: size.width };
}

/** Returns where `box` lies after its image is turned clockwise by `degrees`, which may be negative. */
export function rotateBox(box: Box, degrees: number): Box {
  if (degrees % 360 === 0) return box;
  const { x, y, width, height } = box;
  return rotateBox({ x: 1 - y - height, y: x, width: height, height: width }, degrees - 90);
}

/** Converts `box` from fractions to the unit of `size`. */
export function scaleBox({ x, y, width, height }: Box, size: ImageSize): Box {
  return {
    x: x * size.width,
    y: y * size.height,
    width: width * size.width,
    height: height * size.height,
  };
}

/** Expresses `box` in fractions of `parent`. */
function getRelativeBox(box: Box, parent: Box): Box {
  return scaleBox(
    { ...box, x: box.x - parent.x, y: box.y - parent.y },
    { width: 1 / parent.width, height: 1 / parent.height },
  );
}

/**
 * Returns the part of the photo around `box` that fits `UPLOAD_PHOTO_SIZE_PX` at the image's
 * resolution. It is the whole photo, unless the image has a higher resolution than its photo.
 */
function getAreaBox(box: Box, imageSizePx: ImageSize): Box {
  const width = clampValue((box.width * UPLOAD_PHOTO_SIZE_PX) / imageSizePx.width, box.width, 1);
  const height = clampValue(
    (box.height * UPLOAD_PHOTO_SIZE_PX) / imageSizePx.height,
    box.height,
    1,
  );
  return {
    x: clampValue(box.x + (box.width - width) / 2, 0, 1 - width),
    y: clampValue(box.y + (box.height - height) / 2, 0, 1 - height),
    width,
    height,
  };
}

export function createEditorArea(imageSizePx: ImageSize, source: CutoutSource): EditorArea {
  const uprightBox = rotateBox(source.box, source.rotationDegrees);
  const areaBox = getAreaBox(uprightBox, imageSizePx);
  const imageBox = getRelativeBox(uprightBox, areaBox);
  const sizePx = fitImageSize(
    { width: imageSizePx.width / imageBox.width, height: imageSizePx.height / imageBox.height },
    UPLOAD_PHOTO_SIZE_PX,
  );
  return { source, sizePx, imageBox, photoBox: getRelativeBox(UNIT_BOX, areaBox) };
}

/** Returns the source of an edited image, which is `cropBox` of the turned and brightened area. */
export function getEditedSource(
  { source, photoBox }: EditorArea,
  { rotationDegrees, brightness }: { rotationDegrees: RotationDegrees; brightness: number },
  cropBox: Box,
): CutoutSource {
  const uprightBox = getRelativeBox(rotateBox(cropBox, -rotationDegrees), photoBox);
  const [red, green, blue] = source.colorGains ?? [1, 1, 1];
  return {
    box: rotateBox(uprightBox, -source.rotationDegrees),
    rotationDegrees: addRotation(source.rotationDegrees, rotationDegrees),
    colorGains: [red * brightness, green * brightness, blue * brightness],
  };
}
