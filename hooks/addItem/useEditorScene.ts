import { useEffect, useState } from 'react';
import { UPLOAD_PHOTO_SIZE_PX } from '../../common/aiJobs';
import type { Item } from '../../types/records';
import {
  createEditorArea,
  OWN_SOURCE,
  type EditorArea,
} from '../../utils/addItem/editor/cutoutGeometry';
import { useSession } from '../useSession';

export interface EditorScene {
  area: EditorArea;
  imageUri: string;
  /** What Restore paints from: the source photo, or else the item's unedited image. */
  photoUri: string;
}

interface EditorSceneState {
  scene?: EditorScene;
  hasFailed?: boolean;
}

export function useEditorScene(item: Item): EditorSceneState {
  const { files, services } = useSession();
  const [state, setState] = useState<EditorSceneState>({});

  useEffect(() => {
    const { imagePath, sourcePhotoPath, uneditedImage, cutoutSource } = item;
    const photoPath = uneditedImage?.imagePath ?? sourcePhotoPath;
    const imageUri = files.getUri(imagePath);
    const { photoUri, source } =
      photoPath && cutoutSource
        ? { photoUri: files.getUri(photoPath), source: cutoutSource }
        : { photoUri: imageUri, source: OWN_SOURCE };
    // Decoding gives the image's size, and fails for an image that the editor could not draw.
    services.imageProcessor
      .resizeImage(imageUri, { maxSizePx: UPLOAD_PHOTO_SIZE_PX, format: 'jpeg' })
      .then(
        (size) => setState({ scene: { area: createEditorArea(size, source), imageUri, photoUri } }),
        () => setState({ hasFailed: true }),
      );
  }, [files, item, services]);

  return state;
}
