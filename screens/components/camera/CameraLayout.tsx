import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { MIN_TOUCH_TARGET } from '../../../constants/theme';
import { useIsAppInForeground } from '../../../hooks/useIsAppInForeground';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import type { CameraHandle, CameraPreviewProps } from '../../../services/Camera';
import { CameraFrame } from './CameraFrame';
import { CameraUnavailableView } from './CameraUnavailableView';
import { ThirdsGrid } from './ThirdsGrid';

interface CameraLayoutProps extends Pick<CameraPreviewProps, 'isMuted' | 'onQrCode'> {
  /** Null while the preview is not mounted. */
  cameraRef?: React.Ref<CameraHandle>;
  initialFacing?: CameraPreviewProps['facing'];
  /** Completes "Allow the camera in your phone’s Settings to …". */
  purpose: string;
  hint?: string;
  hasGrid?: boolean;
  /** Disables the flash, flip and gallery buttons, such as during a recording. */
  isCapturing?: boolean;
  /** Drawn over the preview; it receives no touches. */
  overlay?: React.ReactNode;
  /** Centred between the close and flash buttons. */
  topContent?: React.ReactNode;
  /** Without a shutter, the flash, flip and gallery buttons are left out too. */
  renderShutter?: (isCameraReady: boolean) => React.ReactNode;
  onClose: () => void;
  /** Adds "Pick from photos", also to the denied and failed states. */
  onPickPhotos?: () => void;
  /** Controls between the preview and the shutter. */
  children?: React.ReactNode;
}

/** A full-screen camera that asks for its permission and shows the denied and failed states. */
export const CameraLayout: React.FC<CameraLayoutProps> = ({
  cameraRef,
  initialFacing = 'back',
  purpose,
  hint,
  hasGrid = true,
  isCapturing = false,
  isMuted,
  overlay,
  topContent,
  renderShutter,
  onClose,
  onPickPhotos,
  onQrCode,
  children,
}) => {
  const { camera, reportError } = useServices();
  const { status, requestPermission, openSettings } = usePermission('camera');
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const [facing, setFacing] = useState(initialFacing);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [previewState, setPreviewState] = useState<'starting' | 'ready' | 'failed'>('starting');

  useEffect(() => {
    requestPermission().catch(reportError);
  }, [requestPermission, reportError]);

  // A recording needs its preview until the file is complete.
  const isCameraAllowed = status === 'granted' && isFocused && (isAppInForeground || isCapturing);
  if (!isCameraAllowed && previewState !== 'starting') setPreviewState('starting');

  if (status === 'requestable') {
    return (
      <CameraUnavailableView
        illustration="state-permission"
        title="The camera is off"
        message={`Allow the camera to ${purpose}.`}
        action={{
          label: 'Allow camera',
          onPress: () => void requestPermission().catch(reportError),
        }}
        onClose={onClose}
        onPickPhotos={onPickPhotos}
      />
    );
  }
  if (status === 'denied') {
    return (
      <CameraUnavailableView
        illustration="state-permission"
        title="The camera is off"
        message={`Allow the camera in your phone’s Settings to ${purpose}.`}
        action={{ label: 'Open Settings', onPress: openSettings }}
        onClose={onClose}
        onPickPhotos={onPickPhotos}
      />
    );
  }
  if (previewState === 'failed') {
    const handleRetry = (): void => {
      setFacing(initialFacing);
      setPreviewState('starting');
    };
    return (
      <CameraUnavailableView
        illustration="state-failed"
        title="The camera didn’t start"
        message="Another app may be using it. Close that app and try again."
        action={{ label: 'Try again', onPress: handleRetry }}
        onClose={onClose}
        onPickPhotos={onPickPhotos}
      />
    );
  }

  const preview = isCameraAllowed && (
    <camera.Preview
      ref={cameraRef}
      facing={facing}
      isFlashOn={isFlashOn}
      isMuted={isMuted}
      onReady={() => setPreviewState('ready')}
      onError={() => setPreviewState('failed')}
      onQrCode={onQrCode}
      style={StyleSheet.absoluteFill}
    />
  );

  const topControls = (
    <>
      <IconButton variant="overlay" icon="close" label="Close" onPress={onClose} />
      <View style={styles.topContent}>{topContent}</View>
      <View style={styles.buttonSlot}>
        {renderShutter && (
          <IconButton
            variant="overlay"
            icon={isFlashOn ? 'flash' : 'flash-off-outline'}
            label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
            isDisabled={isCapturing}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        )}
      </View>
    </>
  );

  const shutterRow = renderShutter && (
    <View style={styles.shutterRow}>
      <View style={styles.buttonSlot}>
        {onPickPhotos && (
          <IconButton
            variant="muted"
            icon="images-outline"
            label="Pick from photos"
            isDisabled={isCapturing}
            onPress={onPickPhotos}
          />
        )}
      </View>
      {renderShutter(previewState === 'ready')}
      <IconButton
        variant="muted"
        icon="camera-reverse-outline"
        label={facing === 'back' ? 'Switch to front camera' : 'Switch to back camera'}
        isDisabled={isCapturing}
        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
      />
    </View>
  );

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <CameraFrame
        preview={preview}
        overlay={
          <>
            {hasGrid && <ThirdsGrid />}
            {overlay}
          </>
        }
        topControls={topControls}
        bottomControls={children}
        hint={hint}
        shutterRow={shutterRow}
      />
    </>
  );
};

const styles = StyleSheet.create({
  topContent: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  buttonSlot: { width: MIN_TOUCH_TARGET },
  shutterRow: {
    width: '100%',
    maxWidth: 310,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
