import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { InlineEditRow } from '../../components/InlineEditRow';
import { Screen } from '../../components/Screen';
import { SpriteView } from '../../components/SpriteView';
import { Stage } from '../../components/Stage';
import { useIsWindowShort } from '../../components/useIsWindowShort';
import { useDetailRecord, type DeletionFlow } from '../../hooks/closet/useDetailRecord';
import { useOutfitActions } from '../../hooks/closet/useOutfitActions';
import { useWearIndex } from '../../hooks/closet/useWearIndex';
import { useWearToday } from '../../hooks/diary/useWearToday';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useItemLookup, useItems, useOutfits } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { MAX_NAME_LENGTH, type Outfit } from '../../types/records';
import { getNameError } from '../../utils/closet/closetTexts';
import { isGenerated } from '../../utils/outfitKinds';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { OutfitPicture } from '../components/OutfitPicture';
import { SketchView } from '../components/SketchView';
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
  const wearTallies = useWearIndex()?.byOutfitId;
  const wearToday = useWearToday();
  const { renameOutfit, toggleFavorite, deleteOutfit } = useOutfitActions(
    outfit,
    deletion.finishDeletion,
  );
  const scale = useIsWindowShort() ? 2 : 3;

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
        isGenerated(outfit) && (
          <ButtonRow>
            <Button
              label="Make sticker"
              icon="happy-outline"
              variant="secondary"
              onPress={() =>
                navigation.navigate('StickerMaker', { sourceType: 'outfit', sourceId: outfit.id })
              }
            />
            <Button
              label="Wear today"
              isBusy={wearToday.isRunning}
              onPress={() => wearToday.run(outfit)}
            />
          </ButtonRow>
        )
      }
    >
      <Card padding={4}>
        <Stage
          variant="pink"
          hasProps
          scale={scale}
          sprite={
            outfit.spriteConfig ? (
              <SpriteView
                config={outfit.spriteConfig}
                scale={scale}
                label={`Your avatar in ${outfit.name}`}
              />
            ) : (
              <SketchView items={items} scale={scale} label={`Sketch of ${outfit.name}`} />
            )
          }
          style={styles.stage}
        />
        <WearFigures
          recordId={outfit.id}
          wearTallies={wearTallies}
          relatedCount={areItemsLoaded ? items.length : null}
          relatedName="item"
        />
      </Card>
      <Card padding={0}>
        <InlineEditRow
          isTitle
          label="Name"
          value={outfit.name}
          maxLength={MAX_NAME_LENGTH}
          getValidationError={getNameError}
          onSave={renameOutfit}
        />
        <View style={styles.items}>
          {items.length > 0 && <ItemTileGrid items={items} />}
          {items.length === 0 && areItemsLoaded && (
            <AppText variant="footnote" color="textSecondary">
              {outfit.sourcePhotoPath
                ? 'Made from a photo, so it has no closet items.'
                : 'Its items are no longer in your closet.'}
            </AppText>
          )}
        </View>
      </Card>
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
        onConfirm={deleteOutfit.run}
        onCancel={() => {
          deleteOutfit.clearError();
          deletion.cancelDeletion();
        }}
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
  stage: { borderRadius: 12 },
  items: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 },
  preview: { width: 106, height: 106 },
});
