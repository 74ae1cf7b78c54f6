import { usePreventRemove } from '@react-navigation/native';
import React, { useEffect, useRef, useState } from 'react';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { usePhotoResponse } from '../hooks/usePhotoResponse';
import { usePhotoSource, type PhotoGuide } from '../hooks/usePhotoSource';
import type { CameraHandle } from '../services/Camera';
import type { Photo } from '../types/media';
import type { ScreenProps } from '../types/navigation';
import { formatCount } from '../utils/format';
import { playHaptic } from '../utils/haptics';
import { CameraLayout } from './components/camera/CameraLayout';
import { CapturedPhotoRow } from './components/camera/CapturedPhotoRow';
import { PhotoGuideOutline } from './components/camera/PhotoGuideOutline';
import { Shutter } from './components/camera/Shutter';

const GUIDE_TEXTS: Record<PhotoGuide, { hint: string; purpose: string }> = {
  garments: {
    hint: 'Lay clothes flat or hang them, with space around each piece',
    purpose: 'photograph your clothes',
  },
  face: { hint: 'Look straight at the camera, in good light', purpose: 'take your selfie' },
  body: { hint: 'Fit your whole body in, from head to shoes', purpose: 'photograph your look' },
};

export const PhotoCameraScreen: React.FC<ScreenProps<'PhotoCamera'>> = ({ navigation, route }) => {
  const { guide, maxPhotoCount } = route.params;
  const { pickPhotos } = usePhotoSource();
  const setResponse = usePhotoResponse();
  const cameraRef = useRef<CameraHandle>(null);
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [isClosing, setIsClosing] = useState(false);
  const [isDiscardSheetVisible, setIsDiscardSheetVisible] = useState(false);

  usePreventRemove(photos.length > 0 && !isClosing, () => setIsDiscardSheetVisible(true));
  // Going back waits for the render that lifts usePreventRemove.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  const closeWithPhotos = (resultPhotos: Photo[]): void => {
    setResponse(resultPhotos);
    setIsDiscardSheetVisible(false);
    setIsClosing(true);
  };

  const capture = useAsyncAction(async () => {
    if (!cameraRef.current) return;
    playHaptic('medium');
    const allPhotos = [...photos, await cameraRef.current.takePhoto()];
    if (allPhotos.length < maxPhotoCount) setPhotos(allPhotos);
    else closeWithPhotos(allPhotos);
  });

  const pick = useAsyncAction(async () => {
    const pickedPhotos = await pickPhotos(maxPhotoCount - photos.length);
    if (pickedPhotos.length > 0) closeWithPhotos([...photos, ...pickedPhotos]);
  });

  return (
    <>
      <CameraLayout
        {...GUIDE_TEXTS[guide]}
        cameraRef={cameraRef}
        initialFacing={guide === 'face' ? 'front' : 'back'}
        hasGrid={guide === 'garments'}
        isCapturing={capture.isRunning}
        overlay={<PhotoGuideOutline guide={guide} />}
        renderShutter={(isCameraReady) => (
          <Shutter
            label="Take photo"
            isDisabled={!isCameraReady || capture.isRunning}
            onPress={() => capture.run()}
          />
        )}
        onClose={() => navigation.goBack()}
        onPickPhotos={pick.run}
      >
        {maxPhotoCount > 1 && (
          <CapturedPhotoRow
            photos={photos}
            maxPhotoCount={maxPhotoCount}
            isCapturing={capture.isRunning}
            onUndo={() => setPhotos(photos.slice(0, -1))}
            onDone={() => closeWithPhotos(photos)}
          />
        )}
      </CameraLayout>
      <ConfirmationSheet
        isVisible={isDiscardSheetVisible}
        title={`Discard ${formatCount(photos.length, 'photo')}?`}
        message="Tap Done in the camera to use what you took."
        isDestructive
        confirmLabel="Discard"
        cancelLabel="Keep shooting"
        onConfirm={() => closeWithPhotos([])}
        onCancel={() => setIsDiscardSheetVisible(false)}
      />
    </>
  );
};
