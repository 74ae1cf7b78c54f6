import React from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { InlineMessage } from '../../components/InlineMessage';
import { ItemTile } from '../../components/ItemTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useDetailRecord } from '../../hooks/closet/useDetailRecord';
import { useSetArchived } from '../../hooks/closet/useItemActions';
import { useWearIndex } from '../../hooks/closet/useWearIndex';
import { useFileUri, useItems, useOutfits } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { listOutfitsWithItems } from '../../utils/closet/closetQuery';
import { calculateCostPerWear } from '../../utils/closet/closetStatistics';
import { formatMoney } from '../../utils/regionalFormats';
import { ItemPhotoActions } from '../addItem/components/ItemPhotoActions';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { DeleteItemsSheet } from './components/DeleteItemsSheet';
import { FavoriteItemsButton } from './components/FavoriteItemsButton';
import { ItemFields } from './components/ItemFields';
import { ItemOutfits } from './components/ItemOutfits';
import { WearFigures } from './components/WearFigures';

export const ItemDetailScreen: React.FC<ScreenProps<'ItemDetail'>> = ({ navigation, route }) => {
  const { itemId } = route.params;
  const items = useItems();
  const outfits = useOutfits();
  const wearSummaries = useWearIndex()?.byItemId;
  const getFileUri = useFileUri();
  const setArchived = useSetArchived();
  const { record: item, deletion } = useDetailRecord(items.records, itemId);
  if (!item) return <MissingRecordPage recordName="item" loadState={items} />;

  const itemOutfits = listOutfitsWithItems(outfits.records, [itemId]);
  const costPerWear = calculateCostPerWear(item.price, wearSummaries?.get(itemId)?.wearCount ?? 0);

  return (
    <Screen
      isScrollable
      header={
        <Header title={item.name} onBack={() => navigation.goBack()}>
          <FavoriteItemsButton items={[item]} />
          <IconButton icon="trash-outline" label="Delete" onPress={deletion.startDeletion} />
        </Header>
      }
      footer={
        item.isArchived ? (
          <Button
            label="Restore to closet"
            icon="arrow-undo"
            isBusy={setArchived.isRunning}
            onPress={() => setArchived.runAction([item], false)}
          />
        ) : (
          <Button
            label="Dress up with this"
            icon="color-wand"
            onPress={() => navigation.popTo('Tabs', { screen: 'DressUp', params: { itemId } })}
          />
        )
      }
    >
      {item.isArchived && (
        <InlineMessage
          tone="info"
          icon="archive"
          title="Archived."
          message="It’s out of your closet, but still in your outfits and diary."
        />
      )}
      <Card padding={4}>
        <ItemTile
          category={item.category}
          imageUri={getFileUri(item.imagePath)}
          label={`Photo of ${item.name}`}
          padding={16}
          style={styles.photo}
        />
        <WearFigures
          recordId={itemId}
          wearSummaries={wearSummaries}
          relatedCount={outfits.status === 'ready' ? itemOutfits.length : null}
          relatedName="outfit"
        />
      </Card>
      <ItemFields item={item} />
      {item.price !== null && wearSummaries && (
        <ListGroup>
          <ListRow
            title="Cost per wear"
            icon="pricetag-outline"
            value={costPerWear === null ? 'Not worn yet' : formatMoney(costPerWear)}
          />
        </ListGroup>
      )}
      {itemOutfits.length > 0 && <ItemOutfits outfits={itemOutfits} />}
      <ListGroup>
        <ListRow
          title="Pixel look"
          subtitle="How your avatar wears it"
          icon="color-palette-outline"
          onPress={() => navigation.navigate('PixelLook', { itemId })}
        />
        <ListRow
          title="Make sticker"
          icon="happy-outline"
          onPress={() =>
            navigation.navigate('StickerMaker', { sourceType: 'item', sourceId: itemId })
          }
        />
      </ListGroup>
      <ItemPhotoActions item={item} />
      {!item.isArchived && (
        <ListGroup>
          <ListRow
            title="Archive"
            subtitle="Hide it, and keep its history"
            icon="archive-outline"
            hasChevron={false}
            isBusy={setArchived.isRunning}
            onPress={() => setArchived.runAction([item], true)}
          />
        </ListGroup>
      )}
      {deletion.isConfirming && (
        <DeleteItemsSheet
          items={[item]}
          onDeleted={deletion.finishDeletion}
          onCancel={deletion.cancelDeletion}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ photo: { aspectRatio: 350 / 228 } });
