import { useIsFocused } from '@react-navigation/native';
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
import { useUnsentPhotos } from '../../hooks/addItem/usePendingPhotos';
import { usePhotoSubmission } from '../../hooks/addItem/usePhotoSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useFileUri } from '../../hooks/useRecords';
import type { Photo } from '../../types/media';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/format';
import { BalanceButton } from '../components/BalanceButton';
import { AddItemIntroduction } from './components/AddItemIntroduction';
import { KeepForLaterSheet } from './components/KeepForLaterSheet';
import { LeavePhotosSheet } from './components/LeavePhotosSheet';
import { PhotoSourceSheet } from './components/PhotoSourceSheet';
import { PhotoTips } from './components/PhotoTips';

const NO_PHOTOS: Photo[] = [];

export const AddItemScreen: React.FC<ScreenProps<'AddItem'>> = ({ navigation, route }) => {
  // They stay in the route only until they are stored, which a full disk can prevent.
  const newPhotos = route.params?.photos ?? NO_PHOTOS;
  const unsentPhotos = useUnsentPhotos();
  const getFileUri = useFileUri();
  const isOnline = useIsOnline();
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const { takePhotos, pickPhotos } = useAddItemActions();
  const hasPhotos = unsentPhotos.length + newPhotos.length > 0;
  const leaveGuard = useLeaveGuard(useIsFocused() && hasPhotos);
  const { submit, discard } = usePhotoSubmission({
    allowLeave: leaveGuard.allowLeave,
    onStored: () => navigation.setParams({ photos: NO_PHOTOS }),
  });
  const storedUris = unsentPhotos.map(({ photoPath }) => photoPath && getFileUri(photoPath));
  const newUris = newPhotos.map(({ uri }) => uri);
  // While the new photos are being stored, some are in both lists.
  const photoUris = submit.isRunning && newUris.length > 0 ? newUris : [...storedUris, ...newUris];
  const photoCount = formatCount(photoUris.length, 'photo');

  const submitPhotos = useEffectEvent(submit.runAction);
  useEffect(() => {
    if (newPhotos.length > 0) submitPhotos(newPhotos, 'aiIfSingle');
  }, [newPhotos]);

  const addWithoutAi = (photos: Photo[]): void => submit.runAction(photos, 'withoutAi');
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
        submit.errorMessage && <InlineMessage message={submit.errorMessage} style={styles.error} />
      }
      footer={
        hasPhotos && (
          <Button
            variant="ai"
            icon="sparkles"
            label="Find my clothes"
            isBusy={submit.isRunning}
            onPress={() => submit.runAction(newPhotos, 'ai')}
          />
        )
      }
    >
      {!isOnline && <OfflineBanner message="You can still add without AI." />}
      <AddItemIntroduction photoUris={photoUris} />
      <OptionCard
        icon="camera"
        tone="ai"
        title="Take a photo"
        subtitle={hasPhotos ? 'Add one more' : 'Laid flat, or while you wear it'}
        isDisabled={submit.isRunning}
        onPress={takePhotos}
      />
      <OptionCard
        icon="images"
        tone="ai"
        title="Pick photos"
        subtitle={hasPhotos ? 'Add a few more' : `One, or up to ${MAX_BATCH_PHOTO_COUNT} at once`}
        isDisabled={submit.isRunning}
        onPress={pickPhotos}
      />
      <OptionCard
        icon="create"
        tone="success"
        title="Add without AI"
        subtitle="Keep the photo as it is"
        badge={<Badge tone="success" label="Free" />}
        isDisabled={submit.isRunning}
        onPress={() => (hasPhotos ? addWithoutAi(newPhotos) : setIsSourceSheetVisible(true))}
      />
      <PhotoTips />
      <PhotoSourceSheet
        isVisible={isSourceSheetVisible}
        title="Add without AI"
        message="Each photo becomes one item and stays on your phone."
        photoPicker={freePhotoPicker}
        onClose={() => setIsSourceSheetVisible(false)}
      />
      {newPhotos.length > 0 ? (
        <LeavePhotosSheet
          isVisible={leaveGuard.isConfirming && !submit.isRunning}
          photoCount={newPhotos.length}
          onConfirm={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      ) : (
        <KeepForLaterSheet
          guard={leaveGuard}
          title="Leave without adding?"
          message={`We can keep ${photoCount} right here until you come back.`}
          discardLabel={`Discard ${photoCount}`}
          onDiscard={() => discard.runAction(leaveGuard.confirmLeave)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ error: { marginBottom: 8 } });
