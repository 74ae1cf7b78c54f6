import type { Box } from '../../common/aiJobs';
import type { Photo } from '../../types/media';
import type { Item } from '../../types/records';
import {
  getEditedSource,
  scaleBox,
  type EditorArea,
} from '../../utils/addItem/editor/cutoutGeometry';
import type { CutoutEdit } from '../../utils/addItem/editor/editHistory';
import { findVisibleBox } from '../../utils/addItem/editor/findVisibleBox';
import { normalizeOpaquePhoto, normalizeTransparentPhoto } from '../aiJobs/normalizePhoto';
import type { UserSession } from '../UserSession';
import { replaceItemImage } from './itemPhotos';

/** The visible bounds are measured at this size, the only pixels that JavaScript reads. */
const SAMPLE_SIZE_PX = 128;

interface EditedCutout {
  /** The item as it was when the editor opened. */
  item: Item;
  area: EditorArea;
  edit: CutoutEdit;
  /** A PNG of `area` with `edit` applied. */
  capture: Photo;
}

function roundBox({ x, y, width, height }: Box): Box {
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(Math.round);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Makes `capture`, trimmed to its visible pixels, the item's image. An empty one is not saved. */
export async function saveCutoutEdit(
  session: UserSession,
  { item, area, edit, capture }: EditedCutout,
): Promise<'saved' | 'empty'> {
  const { services } = session;
  const { fileStore, imageProcessor } = services;
  const sample = await imageProcessor.resizeImage(capture.uri, {
    maxSizePx: SAMPLE_SIZE_PX,
    format: 'png',
  });
  const visibleBox = findVisibleBox(await fileStore.readBytes(sample.uri));
  if (!visibleBox) return 'empty';

  const { uri } = await imageProcessor.cropImage(
    capture.uri,
    roundBox(scaleBox(visibleBox, capture)),
  );
  const isCutOut = item.isCutOut || edit.strokes.some(({ mode }) => mode === 'erase');
  const photo = await (isCutOut ? normalizeTransparentPhoto : normalizeOpaquePhoto)(services, uri);
  await replaceItemImage(session, item.id, photo, {
    sourcePhotoPath: item.sourcePhotoPath,
    uneditedImage: item.cutoutSource
      ? item.uneditedImage
      : { imagePath: item.imagePath, isCutOut: item.isCutOut },
    cutoutSource: getEditedSource(area, edit, visibleBox),
  });
  return 'saved';
}
