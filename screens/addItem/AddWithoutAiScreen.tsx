import React, { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { ItemTile } from '../../components/ItemTile';
import { Screen } from '../../components/Screen';
import { useAddPhotoItem } from '../../hooks/addItem/useAddPhotoItem';
import { useReturnToCloset } from '../../hooks/addItem/useReturnToCloset';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../types/navigation';
import type { ItemDetails } from '../../utils/itemDetails';
import { DiscardChangesSheet } from '../components/DiscardChangesSheet';
import { ItemDetailsFields } from './components/ItemDetailsFields';

const PHOTO_HEIGHT_FRACTION = 0.26;

/** Steps through the photos, saving each as one item. The others stay where they wait. */
export const AddWithoutAiScreen: React.FC<ScreenProps<'AddWithoutAi'>> = ({
  navigation,
  route,
}) => {
  const { photoIds, isFromBatch } = route.params;
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_FRACTION;
  const returnToCloset = useReturnToCloset();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [savedCount, setSavedCount] = useState(0);
  const [details, setDetails] = useState<ItemDetails>({ name: '', category: 'top', colour: null });
  const leaveGuard = useLeaveGuard(details.name.trim() !== '');
  const remainingCount = photoIds.length - photoIndex;
  const hasSeveralPhotos = photoIds.length > 1;
  const goBack = (): void => navigation.goBack();

  const leaveScreen = (itemCount: number): void => {
    leaveGuard.cancelLeave();
    leaveGuard.allowLeave();
    if (itemCount === 0 || isFromBatch) goBack();
    else returnToCloset(itemCount);
  };

  const finishPhoto = (itemCount: number): void => {
    if (remainingCount === 1) return leaveScreen(itemCount);
    setSavedCount(itemCount);
    setPhotoIndex(photoIndex + 1);
    // Similar pieces tend to be photographed together, so the category carries over.
    setDetails({ name: '', category: details.category, colour: null });
  };

  const { photoUri, save } = useAddPhotoItem(photoIds[photoIndex], () =>
    finishPhoto(savedCount + 1),
  );
  const skipPhoto = (): void => {
    save.clearError();
    finishPhoto(savedCount);
  };

  return (
    <Screen
      key={photoIndex}
      isScrollable
      hasFooterBar
      header={
        <Header
          title={
            hasSeveralPhotos ? `Photo ${photoIndex + 1} of ${photoIds.length}` : 'Add without AI'
          }
          onBack={goBack}
        >
          {hasSeveralPhotos && (
            <Button
              variant="text"
              size="small"
              label="Skip"
              isDisabled={save.isRunning}
              onPress={skipPhoto}
            />
          )}
        </Header>
      }
      footer={
        <>
          {save.errorMessage && <InlineMessage message={save.errorMessage} />}
          <Button
            label={remainingCount > 1 ? 'Add and go to next' : 'Add to closet'}
            isBusy={save.isRunning}
            onPress={() => save.run(details)}
          />
        </>
      }
    >
      <ItemTile
        category={details.category}
        imageUri={photoUri ?? null}
        label="Your photo"
        padding={8}
        style={{ height: photoHeight }}
      />
      <ItemDetailsFields
        details={details}
        onChange={(changes) => setDetails((previous) => ({ ...previous, ...changes }))}
      />
      <DiscardChangesSheet guard={leaveGuard} />
    </Screen>
  );
};
