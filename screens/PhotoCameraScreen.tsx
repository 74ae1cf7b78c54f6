import React, { useRef, useState } from 'react';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { usePhotoResponse } from '../hooks/usePhotoResponse';
import { usePhotoSource, type PhotoGuide } from '../hooks/usePhotoSource';
import { useServices } from '../hooks/useServices';
import type { CameraHandle } from '../services/Camera';
import type { Photo } from '../types/media';
import type { ScreenProps } from '../types/navigation';
import { formatCount } from '../utils/format';
import { CameraLayout } from './components/camera/CameraLayout';
import { CapturedPhotoRow } from './components/camera/CapturedPhotoRow';
import { PhotoGuideOutline } from './components/camera/PhotoGuideOutline';
import { Shutter } from './components/camera/Shutter';

const GUIDE_TEXTS: Record<PhotoGuide, { hint: string; purpose: string }> = {
  garments: {
    hint: 'Lay or hang your clothes, well apart',
    purpose: 'photograph your clothes',
  },
  face: { hint: 'Look straight at the camera, in good light', purpose: 'take your selfie' },
  body: { hint: 'Fit your whole body in, from head to shoes', purpose: 'photograph your look' },
};

export const PhotoCameraScreen: React.FC<ScreenProps<'PhotoCamera'>> = ({ navigation, route }) => {
  const { haptics } = useServices();
  const { guide, maxPhotoCount } = route.params;
  const { pickPhotos } = usePhotoSource();
  const setResponse = usePhotoResponse();
  const cameraRef = useRef<CameraHandle>(null);
  const [photos, setPhotos] = useState<Photo[]>([]);
  const leaveGuard = useLeaveGuard(photos.length > 0);

  const closeWithPhotos = (resultPhotos: Photo[]): void => {
    // The user can close the camera while a photo is being taken.
    if (!navigation.isFocused()) return;
    setResponse(resultPhotos);
    leaveGuard.cancelLeave();
    leaveGuard.allowLeave();
    navigation.goBack();
  };

  const capture = useAsyncAction(async () => {
    if (!cameraRef.current) return;
    haptics.playEffect('medium');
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
            onPress={() => capture.runAction()}
          />
        )}
        onClose={() => navigation.goBack()}
        onPickPhotos={pick.runAction}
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
        isVisible={leaveGuard.isConfirming}
        title={`Discard ${formatCount(photos.length, 'photo')}?`}
        message="Tap Done in the camera to use what you took."
        isDestructive
        confirmLabel="Discard"
        cancelLabel="Keep shooting"
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    </>
  );
};
