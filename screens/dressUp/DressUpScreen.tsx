import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../common/tokens';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOpenAiJob } from '../../hooks/aiJobs/useOpenAiJob';
import { combineLoadStates } from '../../hooks/combineLoadStates';
import { useAvatarLoadState } from '../../hooks/dressUp/useAvatarLoadState';
import { useDressUpRequest } from '../../hooks/dressUp/useDressUpRequest';
import { useOutfitDraft, type DraftTarget } from '../../hooks/dressUp/useOutfitDraft';
import { useOutfitSlots } from '../../hooks/dressUp/useOutfitSlots';
import { usePhotoChoice } from '../../hooks/dressUp/usePhotoChoice';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useItemLookup, useItems } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import { isGenerated } from '../../utils/outfitKinds';
import { BalanceButton } from '../components/BalanceButton';
import { LoadFailureState } from '../components/LoadFailureState';
import { TabBanner } from '../components/TabBanner';
import { DressUpSkeleton } from './components/DressUpSkeleton';
import { FromItemsPanel } from './components/FromItemsPanel';
import { OutfitPhotoPanel } from './components/OutfitPhotoPanel';
import { PostureControls } from './components/PostureControls';
import { ReplacePictureSheet, type ReplacingAction } from './components/ReplacePictureSheet';

const SOURCE_OPTIONS = [
  { value: 'items', label: 'From items' },
  { value: 'photo', label: 'From photo' },
] as const;

const EMPTY_SLOTS_TOAST = { message: 'Tap a piece to put it on first.', tone: 'info' } as const;

export const DressUpScreen: React.FC = () => {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { totalTokens } = useAccount();
  const itemList = useItems();
  const findItems = useItemLookup();
  const { status, retryLoad } = combineLoadStates([itemList, useAvatarLoadState()]);
  const [source, setSource] = useState<'items' | 'photo'>('items');
  const [replacingAction, setReplacingAction] = useState<ReplacingAction | null>(null);
  const slots = useOutfitSlots();
  const draft = useOutfitDraft(slots);
  const photoChoice = usePhotoChoice('body');
  const openJob = useOpenAiJob('navigate');
  const isFromItems = source === 'items';
  const { figure, itemIds } = slots;

  useDressUpRequest(status === 'ready', (request) => {
    setSource(request.snapId ? 'photo' : 'items');
    draft.detachOutfit();
    if (request.snapId) photoChoice.chooseSnap(request.snapId);
    if (request.editedOutfitId) draft.loadOutfit(request.editedOutfitId, 'edit');
    if (request.duplicatedOutfitId) draft.loadOutfit(request.duplicatedOutfitId, 'duplicate');
    if (request.itemIds) slots.wearItems(findItems(request.itemIds));
    const lockedItem = findItems(request.itemId ? [request.itemId] : []).at(0);
    if (lockedItem) slots.wearItem(lockedItem, { isLocked: true });
  });

  const handleSave = (): void => {
    if (itemIds.length === 0) showToast(EMPTY_SLOTS_TOAST);
    else if (draft.losesPicture) setReplacingAction('save');
    else draft.save.runAction('edited');
  };

  const generateFromItems = (target: DraftTarget): void => {
    if (target === 'new') draft.detachOutfit();
    const outfitId = target === 'edited' ? draft.editedOutfit?.id : undefined;
    openJob.runAction({ context: { kind: 'dressUp', figure, itemIds, outfitId }, photoUri: null });
  };

  const handleGenerate = (): void => {
    if (!isFromItems) {
      openJob.runAction({
        context: { kind: 'dressUp', figure, itemIds: [], snapId: photoChoice.snapId },
        photoUri: photoChoice.photoUri,
      });
    } else if (itemIds.length === 0 && isOnline && totalTokens >= TOKENS_PER_IMAGE) {
      // Offline or without tokens the AI gate answers first. Empty slots are never charged for.
      showToast(EMPTY_SLOTS_TOAST);
    } else if (!draft.reportSavedPicture()) {
      if (draft.editedOutfit && isGenerated(draft.editedOutfit)) setReplacingAction('generate');
      else generateFromItems('edited');
    }
  };

  const footer = (
    <ButtonRow>
      {isFromItems && (
        <Button
          variant="secondary"
          icon="bookmark-outline"
          label="Save"
          accessibilityLabel="Save without generating"
          isBusy={draft.save.isRunning}
          onPress={handleSave}
        />
      )}
      <Button
        variant="ai"
        icon="sparkles"
        label="Generate"
        tokenCost={TOKENS_PER_IMAGE}
        isBusy={openJob.isRunning}
        isDisabled={!isFromItems && (!photoChoice.photoUri || photoChoice.isDecoding)}
        onPress={handleGenerate}
      />
    </ButtonRow>
  );
  const screenProps = {
    isTabScreen: true,
    header: (
      <Header variant="large" title="Dress-Up">
        <BalanceButton />
      </Header>
    ),
    banner: <TabBanner />,
  };

  if (status === 'loading') {
    return (
      <Screen {...screenProps} isScrollable>
        <DressUpSkeleton />
      </Screen>
    );
  }
  if (status === 'failed') {
    return (
      <Screen {...screenProps} isPadded={false}>
        <LoadFailureState
          subject={itemList.status === 'failed' ? 'your closet' : 'your avatar'}
          onRetry={retryLoad}
        />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} isScrollable footer={footer}>
      <SegmentedControl
        label="Dress from"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={setSource}
      />
      {isFromItems ? (
        <FromItemsPanel slots={slots} draft={draft} />
      ) : (
        <>
          <OutfitPhotoPanel photoChoice={photoChoice} />
          <View style={styles.postureControls}>
            <PostureControls posture={slots.posture} items={[]} onChange={slots.setPosture} />
          </View>
        </>
      )}
      {replacingAction && draft.editedOutfit && (
        <ReplacePictureSheet
          action={replacingAction}
          outfitName={draft.editedOutfit.name}
          onSelect={(target) => {
            setReplacingAction(null);
            if (replacingAction === 'save') draft.save.runAction(target);
            else generateFromItems(target);
          }}
          onCancel={() => setReplacingAction(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  postureControls: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
});
