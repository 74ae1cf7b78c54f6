import type { RefObject } from 'react';
import type { View } from 'react-native';
import { saveCutoutEdit } from '../../stores/addItem/saveCutoutEdit';
import type { Item } from '../../types/records';
import { rotateSize, type EditorArea } from '../../utils/addItem/editor/cutoutGeometry';
import type { CutoutEdit } from '../../utils/addItem/editor/editHistory';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Captures the picture at `pictureRef` and saves it as the image of `item`. */
export function useSaveCutoutEdit(
  item: Item,
  pictureRef: RefObject<View | null>,
  onSaved: () => void,
): AsyncAction<[area: EditorArea, edit: CutoutEdit]> {
  const session = useSession();
  const showToast = useToast();

  return useAsyncAction(async (area: EditorArea, edit: CutoutEdit) => {
    const { width, height } = rotateSize(area.sizePx, edit.rotationDegrees);
    const capture = await session.services.imageProcessor.captureView(pictureRef, {
      widthPx: width,
      heightPx: height,
      format: 'png',
    });
    if ((await saveCutoutEdit(session, { item, area, edit, capture })) === 'empty') {
      return showToast({ message: 'Nothing is left. Restore some of it first.', tone: 'error' });
    }
    showToast({ message: 'Cut-out saved', tone: 'success' });
    onSaved();
  });
}
