import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../common/tokens';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useDetailRecord, type DeletionFlow } from '../../hooks/closet/useDetailRecord';
import { useOutfitActions } from '../../hooks/closet/useOutfitActions';
import { useWearIndex } from '../../hooks/closet/useWearIndex';
import { useWearToday } from '../../hooks/diary/useWearToday';
import { useGenerateCombination } from '../../hooks/dressUp/useGenerateCombination';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useItemLookup, useItems, useOutfits } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { MAX_NAME_LENGTH, type Outfit } from '../../types/records';
import type { DressUpRequest } from '../../types/routes/dressUp';
import { getNameError } from '../../utils/closet/closetTexts';
import { isGenerated } from '../../utils/outfitKinds';
import { GuardedEditRow } from '../components/GuardedEditRow';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { OutfitPicture } from '../components/OutfitPicture';
import { PlanOutfitSheet } from '../diary/components/PlanOutfitSheet';
import { ClosetMatches } from '../dressUp/components/ClosetMatches';
import { CombinationPanel } from '../dressUp/components/CombinationPanel';
import { GeneratedOutfitPanel } from '../dressUp/components/GeneratedOutfitPanel';
import { OutfitActionBar, type OutfitAction } from './components/OutfitActionBar';
import { ItemTileGrid } from './components/RecordTileGrids';
import { WearFigures } from './components/WearFigures';

interface OutfitPageProps {
  outfit: Outfit;
  deletion: DeletionFlow;
}

const OutfitPage: React.FC<OutfitPageProps> = ({ outfit, deletion }) => {
  const navigation = useAppNavigation();
  const areItemsLoaded = useItems().status === 'ready';
  const items = useItemLookup()(outfit.itemIds);
  const wearSummaries = useWearIndex()?.byOutfitId;
  const wearToday = useWearToday();
  const { setBackdrop, linkItems, saveName, toggleFavorite, deleteOutfit } = useOutfitActions(
    outfit,
    deletion.finishDeletion,
  );
  const generate = useGenerateCombination(outfit);
  const [isPlanning, setIsPlanning] = useState(false);

  const openDressUp = (params: DressUpRequest) => () =>
    navigation.popTo('Tabs', { screen: 'DressUp', params });
  // A photo outfit has nothing to put in the slots until its items are linked.
  const actions: OutfitAction[] =
    items.length > 0 || !outfit.sourcePhotoPath
      ? [
          {
            icon: 'create-outline',
            label: 'Edit',
            onPress: openDressUp({ editedOutfitId: outfit.id }),
          },
          {
            icon: 'copy-outline',
            label: 'Duplicate',
            onPress: openDressUp({ duplicatedOutfitId: outfit.id }),
          },
        ]
      : [];
  const planAction: OutfitAction = {
    icon: 'calendar-outline',
    label: 'Plan',
    onPress: () => setIsPlanning(true),
  };

  return (
    <Screen
      isScrollable
      header={
        <Header title={outfit.name} onBack={() => navigation.goBack()}>
          <IconButton
            icon={outfit.isFavorite ? 'heart' : 'heart-outline'}
            color={outfit.isFavorite ? 'like' : 'text'}
            label={outfit.isFavorite ? 'Remove from favourites' : 'Add to favourites'}
            onPress={toggleFavorite}
          />
          <IconButton icon="trash-outline" label="Delete" onPress={deletion.startDeletion} />
        </Header>
      }
      footer={
        <ButtonRow>
          {isGenerated(outfit) ? (
            <Button
              label="Make sticker"
              icon="happy-outline"
              variant="secondary"
              onPress={() =>
                navigation.navigate('StickerMaker', { sourceType: 'outfit', sourceId: outfit.id })
              }
            />
          ) : (
            <Button
              label="Generate"
              icon="sparkles"
              variant="aiSecondary"
              tokenCost={TOKENS_PER_IMAGE}
              isBusy={generate.isRunning}
              isDisabled={!generate.isAvailable}
              onPress={generate.startGeneration}
            />
          )}
          <Button
            label="Wear today"
            isBusy={wearToday.isRunning}
            onPress={() => wearToday.runAction(outfit)}
          />
        </ButtonRow>
      }
    >
      {isGenerated(outfit) ? (
        <GeneratedOutfitPanel outfit={outfit} onBackdropChange={setBackdrop} />
      ) : (
        <CombinationPanel outfit={outfit} items={items} />
      )}
      <OutfitActionBar actions={[...actions, planAction]} />
      <Card padding={4}>
        <WearFigures
          recordId={outfit.id}
          wearSummaries={wearSummaries}
          relatedCount={areItemsLoaded ? items.length : null}
          relatedName="item"
        />
      </Card>
      <Card padding={0}>
        <GuardedEditRow
          isTitle
          label="Name"
          value={outfit.name}
          maxLength={MAX_NAME_LENGTH}
          getValidationError={getNameError}
          onSave={saveName}
        />
        <View style={styles.items}>
          {items.length > 0 && <ItemTileGrid items={items} />}
          {items.length === 0 && areItemsLoaded && (
            <AppText variant="footnote" color="textSecondary">
              {outfit.sourcePhotoPath
                ? 'Made from a photo, with no closet items linked.'
                : 'Its items are no longer in your closet.'}
            </AppText>
          )}
        </View>
      </Card>
      {outfit.sourcePhotoPath && outfit.spriteConfig && (
        <ClosetMatches
          garments={outfit.spriteConfig.garments}
          itemIds={outfit.itemIds}
          onChange={linkItems}
        />
      )}
      {isPlanning && <PlanOutfitSheet outfit={outfit} onClose={() => setIsPlanning(false)} />}
      <ConfirmationSheet
        isVisible={deletion.isConfirming}
        isDestructive
        artwork={<OutfitPicture outfit={outfit} scale={1} style={styles.preview} />}
        title={`Delete ${outfit.name}?`}
        message={'Its items and your snaps stay.\nYou can’t undo this.'}
        confirmLabel="Delete outfit"
        cancelLabel="Keep it"
        isBusy={deleteOutfit.isRunning}
        error={deleteOutfit.errorMessage}
        onConfirm={deleteOutfit.runAction}
        onCancel={deletion.cancelDeletion}
      />
    </Screen>
  );
};

export const OutfitDetailScreen: React.FC<ScreenProps<'OutfitDetail'>> = ({ route }) => {
  const outfits = useOutfits();
  const { record: outfit, deletion } = useDetailRecord(outfits.records, route.params.outfitId);
  return outfit ? (
    <OutfitPage outfit={outfit} deletion={deletion} />
  ) : (
    <MissingRecordPage recordName="outfit" loadState={outfits} />
  );
};

const styles = StyleSheet.create({
  items: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 },
  preview: { width: 106, height: 106 },
});
