import React, { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { useAiGate } from '../../hooks/aiJobs/useAiGate';
import { useFilmOutfit } from '../../hooks/diary/useFilmOutfit';
import { useOutfitOfDay } from '../../hooks/diary/useOutfitOfDay';
import { useMicrophone } from '../../hooks/diary/useMicrophone';
import { useSnapShutter } from '../../hooks/diary/useSnapShutter';
import { useStartFilm } from '../../hooks/diary/useStartFilm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { CameraHandle } from '../../services/Camera';
import type { SnapCapture } from '../../types/media';
import type { ScreenProps } from '../../types/navigation';
import type { Snap } from '../../types/records';
import { getTodayDate } from '../../utils/calendarDates';
import { formatDateTitle } from '../../utils/dateFormats';
import { BalanceButton } from '../components/BalanceButton';
import { CameraLayout } from '../components/camera/CameraLayout';
import { FilmOutfitCard } from './components/FilmOutfitCard';
import { FilmOutfitSheet } from './components/FilmOutfitSheet';
import { FilmPhotoSheet } from './components/FilmPhotoSheet';
import { MicrophonePrompt } from './components/MicrophonePrompt';
import { RecordingTimer } from './components/RecordingTimer';
import { ShutterFlash } from './components/ShutterFlash';
import { FilmShutter, NormalShutter } from './components/SnapShutter';

const MODE_OPTIONS: SegmentOption<Snap['mode']>[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'aiFilm', label: 'AI Film', icon: 'sparkles', tone: 'ai' },
];

function getHint(isFilmMode: boolean, isRecording: boolean, isMicrophoneDenied: boolean): string {
  if (isFilmMode) return 'Tap to turn this moment into pixel art';
  if (isRecording) return 'Let go to stop';
  return `Tap for a photo, hold for ${isMicrophoneDenied ? 'a silent video' : 'video'}`;
}

export const SnapCameraScreen: React.FC<ScreenProps<'SnapCamera'>> = ({ navigation, route }) => {
  const chosenDate = route.params?.date;
  const todayDate = useTodayDate();
  const isOnline = useIsOnline();
  const checkAiAction = useAiGate();
  const microphone = useMicrophone();
  const { pickPhotos } = usePhotoSource();
  const { startFilm, isStarting } = useStartFilm();
  const outfitOfDay = useOutfitOfDay(chosenDate ?? todayDate);
  const [filmOutfit, setFilmOutfit] = useFilmOutfit(outfitOfDay);
  const cameraRef = useRef<CameraHandle>(null);
  const [mode, setMode] = useState<Snap['mode']>('normal');
  const [isOutfitSheetVisible, setIsOutfitSheetVisible] = useState(false);
  const [pickedFilmPhotoUri, setPickedFilmPhotoUri] = useState<string | null>(null);
  const isFilmMode = mode === 'aiFilm';

  const getSnapDate = (): string => chosenDate ?? getTodayDate();
  const openOutfitSheet = (): void => setIsOutfitSheetVisible(true);
  const openReview = (capture: SnapCapture): void =>
    navigation.navigate('SnapReview', { capture, date: getSnapDate() });

  const shutter = useSnapShutter(cameraRef, (capture) => {
    // A recording also ends when the user closes the camera.
    if (!navigation.isFocused()) return;
    if (isFilmMode) startFilm(capture.uri, getSnapDate(), filmOutfit);
    else openReview(capture);
  });
  const isBusy = shutter.isCapturing || isStarting;

  const pick = useAsyncAction(async () => {
    const photo = (await pickPhotos()).at(0);
    if (!photo) return;
    if (isFilmMode) setPickedFilmPhotoUri(photo.uri);
    else openReview({ mediaType: 'photo', ...photo });
  });

  // The gate's other checks wait for the shutter, where the tokens are spent.
  const handleModeChange = (newMode: Snap['mode']): void => {
    if (newMode === 'aiFilm' && !isOnline) void checkAiAction('film');
    else setMode(newMode);
  };

  const renderTopContent = (): React.ReactNode => {
    if (shutter.isRecording) return <RecordingTimer />;
    if (isFilmMode) return <BalanceButton />;
    if (!chosenDate || chosenDate === todayDate) return null;
    return <Badge tone="overlay" icon="calendar" label={formatDateTitle(chosenDate, todayDate)} />;
  };

  const renderShutter = (isCameraReady: boolean): React.ReactNode =>
    isFilmMode ? (
      <FilmShutter isDisabled={!isCameraReady || isBusy} onPress={shutter.takePhoto} />
    ) : (
      <>
        <NormalShutter controls={shutter} isCameraReady={isCameraReady} />
        {isCameraReady && <MicrophonePrompt requestOnce={microphone.requestOnce} />}
      </>
    );

  return (
    <>
      <CameraLayout
        cameraRef={cameraRef}
        purpose="snap your outfits"
        hint={getHint(
          isFilmMode,
          shutter.isRecording,
          microphone.status === 'denied' || microphone.status === 'requestable',
        )}
        isCapturing={isBusy}
        isMuted={microphone.status !== 'granted'}
        overlay={shutter.isTakingPhoto && <ShutterFlash />}
        topContent={renderTopContent()}
        renderShutter={renderShutter}
        onClose={() => navigation.goBack()}
        onPickPhotos={pick.runAction}
      >
        {isFilmMode && (
          <View style={styles.outfitCard}>
            <FilmOutfitCard
              wornOutfit={filmOutfit?.wornOutfit ?? null}
              isDisabled={isBusy}
              onPress={openOutfitSheet}
            />
          </View>
        )}
        {!isFilmMode && microphone.status === 'denied' && (
          <Chip
            role="button"
            icon="mic-off-outline"
            label="Turn on sound in Settings"
            onPress={microphone.openSettings}
          />
        )}
        <SegmentedControl
          label="Camera mode"
          options={MODE_OPTIONS}
          value={mode}
          isDisabled={isBusy}
          onChange={handleModeChange}
          style={styles.modeControl}
        />
      </CameraLayout>
      <FilmPhotoSheet
        photoUri={pickedFilmPhotoUri}
        wornOutfit={filmOutfit?.wornOutfit ?? null}
        onChangeOutfit={openOutfitSheet}
        onConfirm={(photoUri) => startFilm(photoUri, getSnapDate(), filmOutfit)}
        onClose={() => setPickedFilmPhotoUri(null)}
      />
      <FilmOutfitSheet
        isVisible={isOutfitSheetVisible}
        wornOutfit={filmOutfit?.wornOutfit ?? null}
        onChange={setFilmOutfit}
        onClose={() => setIsOutfitSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  outfitCard: { alignSelf: 'stretch' },
  modeControl: { width: 236 },
});
