import type { Gallery } from '../../services/Gallery';
import { chooseFiles, downloadFile } from './blobs';
import { createPhoto } from './canvasImages';

export const browserGallery: Gallery = {
  async pickPhotos(maxPhotoCount) {
    const files = await chooseFiles(['image/*'], maxPhotoCount);
    return Promise.all(files.map((file) => createPhoto(file, file.name)));
  },
  takeInterruptedPick: () => Promise.resolve([]),
  saveImage: (uri) => downloadFile(uri),
};
