import React, { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { OfflineBanner } from '../../components/OfflineBanner';
import { OptionCard } from '../../components/OptionCard';
import { Screen } from '../../components/Screen';
import { MAX_BATCH_PHOTO_COUNT, useAddItemActions } from '../../hooks/addItem/useAddItemActions';
import { useGarmentPhotoPicker } from '../../hooks/addItem/useGarmentPhotoPicker';
import { usePhotoSubmission } from '../../hooks/addItem/usePhotoSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { Photo } from '../../types/media';
import type { ScreenProps } from '../../types/navigation';
import { BalanceButton } from '../components/BalanceButton';
import { AddItemIntroduction } from './components/AddItemIntroduction';
import { LeavePhotosSheet } from './components/LeavePhotosSheet';
import { PhotoSourceSheet } from './components/PhotoSourceSheet';
import { PhotoTips } from './components/PhotoTips';

const NO_PHOTOS: Photo[] = [];

export const AddItemScreen: React.FC<ScreenProps<'AddItem'>> = ({ navigation, route }) => {
  const photos = route.params?.photos ?? NO_PHOTOS;
  const hasPhotos = photos.length > 0;
  const isOnline = useIsOnline();
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const { takePhotos, pickPhotos } = useAddItemActions();
  const leaveGuard = useLeaveGuard(hasPhotos);
  const clearPhotos = (): void => navigation.setParams({ photos: NO_PHOTOS });
  const submission = usePhotoSubmission({ allowLeave: leaveGuard.allowLeave, clearPhotos });

  const submitPhotos = useEffectEvent(submission.run);
  useEffect(() => {
    if (photos.length > 0) submitPhotos(photos);
  }, [photos]);

  const addWithoutAi = (chosenPhotos: Photo[]): void => {
    clearPhotos();
    navigation.navigate('AddWithoutAi', { photoUris: chosenPhotos.map(({ uri }) => uri) });
  };
  const freePhotoPicker = useGarmentPhotoPicker(MAX_BATCH_PHOTO_COUNT, addWithoutAi);

  return (
    <Screen
      isScrollable
      header={
        <Header title="Add Item" onClose={() => navigation.goBack()}>
          <BalanceButton />
        </Header>
      }
      banner={
        submission.errorMessage && (
          <InlineMessage message={submission.errorMessage} style={styles.error} />
        )
      }
      footer={
        hasPhotos && (
          <Button
            variant="ai"
            icon="sparkles"
            label="Find my clothes"
            isBusy={submission.isRunning}
            onPress={() => submission.run(photos)}
          />
        )
      }
    >
      {!isOnline && <OfflineBanner message="You can still add without AI." />}
      <AddItemIntroduction photos={photos} />
      <OptionCard
        icon="camera"
        tone="ai"
        title="Take a photo"
        subtitle={hasPhotos ? 'Start again with a new one' : 'Laid flat, or while you wear it'}
        isDisabled={submission.isRunning}
        onPress={takePhotos}
      />
      <OptionCard
        icon="images"
        tone="ai"
        title="Pick photos"
        subtitle={
          hasPhotos ? 'Choose others instead' : `One, or up to ${MAX_BATCH_PHOTO_COUNT} at once`
        }
        isDisabled={submission.isRunning}
        onPress={pickPhotos}
      />
      <OptionCard
        icon="create"
        tone="success"
        title="Add without AI"
        subtitle="Keep the photo as it is"
        badge={<Badge tone="success" label="Free" />}
        isDisabled={submission.isRunning}
        onPress={() => (hasPhotos ? addWithoutAi(photos) : setIsSourceSheetVisible(true))}
      />
      <PhotoTips />
      <PhotoSourceSheet
        isVisible={isSourceSheetVisible}
        title="Add without AI"
        message="Each photo becomes one item and stays on your phone."
        photoPicker={freePhotoPicker}
        onClose={() => setIsSourceSheetVisible(false)}
      />
      <LeavePhotosSheet
        isVisible={leaveGuard.isConfirming && !submission.isRunning}
        photoCount={photos.length}
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ error: { marginBottom: 8 } });
