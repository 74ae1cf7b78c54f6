import { Asset } from 'expo-asset';
import { create } from 'zustand';
import type { Photo } from '../../types/media';
import facePhoto from '../demo/assets/photos/face.jpg';
import fourGarmentsPhoto from '../demo/assets/photos/four-garments.jpg';
import fullBodyPhoto from '../demo/assets/photos/full-body.jpg';
import noGarmentPhoto from '../demo/assets/photos/no-garment.jpg';
import oneGarmentPhoto from '../demo/assets/photos/one-garment.jpg';
import twoGarmentsPhoto from '../demo/assets/photos/two-garments.jpg';
import { fetchBlob } from './blobs';
import { createPhoto } from './canvasImages';

const SAMPLE_ASSETS = {
  'one garment': oneGarmentPhoto,
  'two garments': twoGarmentsPhoto,
  'four garments': fourGarmentsPhoto,
  'no garment': noGarmentPhoto,
  face: facePhoto,
  'full body': fullBodyPhoto,
};

interface SamplePhotoState {
  photosByName: Record<string, Photo>;
  /** The photo that each camera shows. It outlives the preview, as a real scene does. */
  back?: Photo;
  front?: Photo;
}

export const useSamplePhotos = create<SamplePhotoState>(() => ({ photosByName: {} }));

/** Loads the photos into memory, so that the camera also works offline. */
export async function preloadSamplePhotos(): Promise<void> {
  const photoEntries = await Promise.all(
    Object.entries(SAMPLE_ASSETS).map(async ([name, asset]) => {
      const blob = await fetchBlob(Asset.fromModule(asset).uri);
      return [name, await createPhoto(blob, `${name}.jpg`)] as const;
    }),
  );
  const photosByName = Object.fromEntries(photoEntries);
  useSamplePhotos.setState({
    photosByName,
    back: photosByName['two garments'],
    front: photosByName.face,
  });
}
