import React, { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { AppError } from '../../common/errors';
import { AppImage } from '../../components/AppImage';
import type { CameraPreviewProps } from '../../services/Camera';
import type { Photo } from '../../types/media';
import { fetchBlob } from './blobs';
import { browserGallery } from './browserGallery';
import { createPhoto } from './canvasImages';
import { recordStillImage } from './recordStillImage';
import { useSamplePhotos } from './samplePhotos';
import { useQrScanner } from './useQrScanner';

/** A camera whose scene is a sample photo or an image file, chosen on the preview's left edge. */
export const FakeCameraPreview: React.FC<CameraPreviewProps> = ({
  ref,
  facing,
  onReady,
  onQrCode,
  style,
}) => {
  const { photosByName, [facing]: shownPhoto } = useSamplePhotos();
  const stopControllerRef = useRef<AbortController>(null);
  useQrScanner(shownPhoto?.uri, onQrCode);

  const handleReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    handleReady();
    return () => stopControllerRef.current?.abort();
  }, []);

  const getShownUri = (): string => {
    const photo = useSamplePhotos.getState()[facing];
    if (!photo) throw new AppError('cameraFailed', `The ${facing} camera shows no photo`);
    return photo.uri;
  };
  useImperativeHandle(ref, () => ({
    // Each photo has its own URI, as on a phone.
    takePhoto: async () => createPhoto(await fetchBlob(getShownUri()), 'photo'),
    async recordVideo(options) {
      stopControllerRef.current = new AbortController();
      return recordStillImage(getShownUri(), options, stopControllerRef.current.signal).catch(
        (error: unknown) => {
          throw new AppError('cameraFailed', 'recordVideo failed', { cause: error });
        },
      );
    },
    stopRecording: () => stopControllerRef.current?.abort(),
  }));

  const showPhoto = (photo?: Photo): void => photo && useSamplePhotos.setState({ [facing]: photo });
  const handleFilePress = (): void =>
    void browserGallery.pickPhotos(1).then(([photo]) => showPhoto(photo));
  const isPortrait = shownPhoto && shownPhoto.height > shownPhoto.width;

  return (
    <View style={[styles.container, style]}>
      <AppImage source={shownPhoto?.uri} blurRadius={40} style={styles.backdrop} />
      <AppImage
        source={shownPhoto?.uri}
        contentFit={isPortrait ? 'cover' : 'contain'}
        style={StyleSheet.absoluteFill}
      />
      <View testID="sample-photos" style={styles.strip}>
        {Object.entries(photosByName).map(([name, photo]) => (
          <Pressable
            key={name}
            role="button"
            aria-label={`Sample photo: ${name}`}
            onPress={() => showPhoto(photo)}
            style={[styles.option, photo === shownPhoto && styles.selectedOption]}
          >
            <AppImage source={photo.uri} style={StyleSheet.absoluteFill} />
          </Pressable>
        ))}
        <Pressable
          role="button"
          aria-label="Sample photo: from a file"
          onPress={handleFilePress}
          style={styles.option}
        >
          <Text allowFontScaling={false} style={styles.fileLabel}>
            File
          </Text>
        </Pressable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'center', overflow: 'hidden', backgroundColor: 'black' },
  backdrop: { position: 'absolute', inset: -80 },
  strip: { alignSelf: 'flex-start', gap: 4, marginLeft: 3 },
  option: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: '#22262E',
    backgroundColor: '#22262E',
  },
  selectedOption: { borderColor: 'white' },
  fileLabel: { color: 'white', fontSize: 10 },
});
