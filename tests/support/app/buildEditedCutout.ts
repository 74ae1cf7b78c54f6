import type { Item } from '../../../types/records';
import { createEditorArea, OWN_SOURCE } from '../../../utils/addItem/editor/cutoutGeometry';
import type { CutoutEdit } from '../../../utils/addItem/editor/editHistory';
import { encodePng } from '../../../utils/png';
import type { TestDevice } from './createTestDevice';
import { addFakePhoto } from './fakeDevice';

const SIZE_PX = 16;

/** Adds a capture whose first `visibleFraction` of rows is opaque, and whose rest is transparent. */
export function addFakeCapture(device: TestDevice, visibleFraction: number) {
  const data = new Uint8Array(SIZE_PX * SIZE_PX * 4);
  data.fill(255, 0, data.length * visibleFraction);
  return addFakePhoto(device.disk, encodePng({ width: SIZE_PX, height: SIZE_PX, data }));
}

/** The arguments of `saveCutoutEdit` for `item`, with its lower half erased. */
export function buildEditedCutout(device: TestDevice, item: Item) {
  const capture = addFakeCapture(device, 0.5);
  const edit: CutoutEdit = {
    strokes: [{ mode: 'erase', points: [{ x: 0.5, y: 0.75 }], width: 1 }],
    rotationDegrees: 0,
    brightness: 1,
  };
  return { item, area: createEditorArea(capture, item.cutoutSource ?? OWN_SOURCE), edit, capture };
}
