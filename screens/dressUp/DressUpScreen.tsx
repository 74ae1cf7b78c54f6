import React, { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../common/tokens';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOpenAiJob } from '../../hooks/aiJobs/useOpenAiJob';
import { combineLoadStates } from '../../hooks/combineLoadStates';
import { useAvatarLoadState } from '../../hooks/dressUp/useAvatarLoadState';
import { useDressUpRequest } from '../../hooks/dressUp/useDressUpRequest';
import { useOutfitSlots } from '../../hooks/dressUp/useOutfitSlots';
import { usePhotoChoice } from '../../hooks/dressUp/usePhotoChoice';
import { useShuffle } from '../../hooks/dressUp/useShuffle';
import { useStageGarments } from '../../hooks/dressUp/useStageGarments';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentAvatar } from '../../hooks/useCurrentAvatar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useItemLookup, useItems } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import { BalanceButton } from '../components/BalanceButton';
import { LoadFailureState } from '../components/LoadFailureState';
import { TabBanner } from '../components/TabBanner';
import { DressUpSkeleton } from './components/DressUpSkeleton';
import { FigurePickers } from './components/FigurePickers';
import { OutfitComposer } from './components/OutfitComposer';
import { OutfitPhotoPanel } from './components/OutfitPhotoPanel';

const SOURCE_OPTIONS = [
  { value: 'items', label: 'From items' },
  { value: 'photo', label: 'From photo' },
] as const;

export const DressUpScreen: React.FC = () => {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isTextLarge = useWindowDimensions().fontScale > 1;
  const isOnline = useIsOnline();
  const { totalTokens } = useAccount();
  const { avatar } = useCurrentAvatar();
  const itemList = useItems();
  const findItems = useItemLookup();
  const { status, reload } = combineLoadStates([itemList, useAvatarLoadState()]);
  const [source, setSource] = useState<'items' | 'photo'>('items');
  const slots = useOutfitSlots();
  const shuffle = useShuffle(slots);
  const stageGarments = useStageGarments();
  const photoChoice = usePhotoChoice('body');
  const openJob = useOpenAiJob('navigate');
  const isFromItems = source === 'items';

  useDressUpRequest(status === 'ready', ({ itemId, itemIds }) => {
    setSource('items');
    if (itemIds) slots.wearItems(findItems(itemIds));
    for (const item of findItems(itemId ? [itemId] : [])) slots.wearItem(item, { isLocked: true });
  });

  const handleGenerate = (): void => {
    // Offline or without tokens the AI gate answers first. Empty slots are never charged for.
    if (isFromItems && slots.items.length === 0 && isOnline && totalTokens >= TOKENS_PER_IMAGE) {
      showToast({ message: 'Tap a slot and pick at least one piece first.', tone: 'info' });
      return;
    }
    openJob.run({
      context: { kind: 'dressUp', figure: slots.figure, itemIds: isFromItems ? slots.itemIds : [] },
      photoUri: isFromItems ? null : photoChoice.photoUri,
    });
  };

  const renderContent = (): React.ReactNode => {
    if (!isFromItems) {
      return (
        <>
          <OutfitPhotoPanel photoChoice={photoChoice} />
          <FigurePickers slots={slots} />
        </>
      );
    }
    const avatarInvitation = !avatar && (
      <Chip
        role="button"
        icon="sparkles"
        label="Make it you"
        onPress={() => navigation.navigate('AvatarBuilder')}
        style={styles.avatarInvitation}
      />
    );
    // In large text the invitation would cover the avatar and the slots.
    return (
      <>
        {isTextLarge && avatarInvitation}
        <OutfitComposer
          hasLocks
          slots={slots}
          garments={stageGarments}
          onAddItem={() => navigation.navigate('AddItem')}
        >
          {!isTextLarge && avatarInvitation}
        </OutfitComposer>
      </>
    );
  };

  const footer = (
    <ButtonRow>
      {isFromItems && (
        <Button variant="secondary" icon="shuffle" label="Shuffle" onPress={shuffle} />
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
          onRetry={reload}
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
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  avatarInvitation: { alignSelf: 'center' },
});
