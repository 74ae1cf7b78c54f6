import React from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { ItemTile } from '../../components/ItemTile';
import { Screen } from '../../components/Screen';
import { usePhotoItemForm } from '../../hooks/addItem/usePhotoItemForm';
import { useReturnToCloset } from '../../hooks/addItem/useReturnToCloset';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../types/navigation';
import { DiscardChangesSheet } from '../components/DiscardChangesSheet';
import { ItemDetailsFields } from './components/ItemDetailsFields';
import { PhotoDraftList } from './components/PhotoDraftList';

const PHOTO_HEIGHT_FRACTION = 0.26;

/** One form that saves each of the photos as an item. */
export const AddWithoutAiScreen: React.FC<ScreenProps<'AddWithoutAi'>> = ({
  navigation,
  route,
}) => {
  const { photoIds, isFromBatch } = route.params;
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_FRACTION;
  const returnToCloset = useReturnToCloset();
  const { drafts, updateDrafts, skipDraft, save } = usePhotoItemForm(photoIds, leaveScreen);
  const leaveGuard = useLeaveGuard(
    drafts.some(({ name, colour }) => name.trim() !== '' || colour !== null),
  );
  const [firstDraft] = drafts;

  function leaveScreen(itemCount: number): void {
    leaveGuard.cancelLeave();
    leaveGuard.allowLeave();
    if (isFromBatch) navigation.goBack();
    else returnToCloset(itemCount);
  }

  return (
    <Screen
      isScrollable
      hasFooterBar
      header={<Header title="Add without AI" onBack={() => navigation.goBack()} />}
      footer={
        <>
          {save.errorMessage && <InlineMessage message={save.errorMessage} />}
          <Button
            label={drafts.length > 1 ? `Add ${drafts.length} items` : 'Add to closet'}
            isBusy={save.isRunning}
            onPress={() => save.runAction()}
          />
        </>
      }
    >
      {drafts.length > 1 ? (
        <PhotoDraftList drafts={drafts} onChange={updateDrafts} onSkip={skipDraft} />
      ) : (
        <>
          <ItemTile
            category={firstDraft.category}
            imageUri={firstDraft.photoUri ?? null}
            label="Your photo"
            padding={8}
            style={{ height: photoHeight }}
          />
          <ItemDetailsFields
            details={firstDraft}
            onChange={(changes) => updateDrafts([firstDraft.id], changes)}
          />
        </>
      )}
      <DiscardChangesSheet guard={leaveGuard} />
    </Screen>
  );
};
