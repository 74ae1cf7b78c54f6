import React from 'react';
import { StyleSheet } from 'react-native';
import type { GarmentAppearance, SpriteConfig } from '../../../common/sprite/schemas';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ItemTile } from '../../../components/ItemTile';
import { Screen } from '../../../components/Screen';
import { SpriteView } from '../../../components/SpriteView';
import { usePixelLook } from '../../../hooks/dressUp/usePixelLook';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentAvatar } from '../../../hooks/useCurrentAvatar';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useFileUri } from '../../../hooks/useRecords';
import { useToast } from '../../../hooks/useToast';
import type { Item } from '../../../types/records';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { EditorPanel } from './EditorPanel';
import { FittedStage } from './FittedStage';
import { PixelLookOptions } from './PixelLookOptions';

interface PixelLookEditorProps {
  item: Item;
  header: React.ReactNode;
}

/** The avatar in one item, beside the item's photo, above the options that correct the drawing. */
export const PixelLookEditor: React.FC<PixelLookEditorProps> = ({ item, header }) => {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const getFileUri = useFileUri();
  const { avatarTraits, bodyShape } = useCurrentAvatar();
  const { look, originalLook, isChanged, setLook, saveLook } = usePixelLook(item);
  const guard = useLeaveGuard(isChanged);
  const { category } = item;

  const save = useAsyncAction(async () => {
    await saveLook();
    guard.allowLeave();
    showToast({ message: 'Saved for your next outfits', tone: 'success' });
    navigation.goBack();
  });

  const getConfig = (appearance: GarmentAppearance): SpriteConfig => ({
    avatarTraits,
    bodyShape,
    pose: 'stand',
    expression: 'smile',
    garments: [{ category, appearance }],
  });

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Save"
          isBusy={save.isRunning}
          isDisabled={!isChanged && item.appearance !== null}
          onPress={save.runAction}
        />
      }
    >
      <FittedStage
        maxScale={4}
        renderSprite={(scale) => (
          <SpriteView
            label={`Your avatar wearing ${item.name}`}
            config={getConfig(look.appearance)}
            scale={scale}
          />
        )}
        renderOverlay={() => (
          <Card padding={4} style={styles.photoCard}>
            <ItemTile
              label={`Photo of ${item.name}`}
              category={category}
              imageUri={getFileUri(item.thumbnailPath)}
              style={styles.photo}
            />
          </Card>
        )}
      />
      <EditorPanel
        title={item.name}
        note={item.appearance ? undefined : 'This is a first guess. Make it match your piece.'}
      >
        <PixelLookOptions
          category={category}
          look={look}
          original={originalLook.appearance}
          getConfig={getConfig}
          onChange={setLook}
        />
      </EditorPanel>
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  photoCard: { position: 'absolute', left: 8, bottom: 8, width: '26%' },
  photo: { aspectRatio: 1 },
});
