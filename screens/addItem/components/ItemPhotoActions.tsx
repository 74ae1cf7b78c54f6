import React, { useState } from 'react';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { ItemTile } from '../../../components/ItemTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { TokenAmount } from '../../../components/TokenAmount';
import { useGarmentPhotoPicker } from '../../../hooks/addItem/useGarmentPhotoPicker';
import { useItemPhotoActions } from '../../../hooks/addItem/useItemPhotoActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Item } from '../../../types/records';
import { PhotoSourceSheet } from './PhotoSourceSheet';

const PREVIEW_SIZE = 160;

interface ItemPhotoActionsProps {
  item: Item;
}

/** A list group of its own, with the actions that change the item’s image. */
export const ItemPhotoActions: React.FC<ItemPhotoActionsProps> = ({ item }) => {
  const navigation = useAppNavigation();
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const [newPhotoUri, setNewPhotoUri] = useState<string | null>(null);
  const photoPicker = useGarmentPhotoPicker(1, ([photo]) => setNewPhotoUri(photo.uri));
  const { replacePhoto, removeBackground, isStartingJob } = useItemPhotoActions(item, () =>
    setNewPhotoUri(null),
  );

  return (
    <>
      <ListGroup>
        {removeBackground && (
          <ListRow
            icon="sparkles-outline"
            iconColor="aiText"
            title="Remove background"
            trailing={<TokenAmount variant="label">{`${TOKENS_PER_IMAGE} tokens`}</TokenAmount>}
            isBusy={isStartingJob}
            onPress={removeBackground}
          />
        )}
        <ListRow
          icon="brush-outline"
          title={item.isCutOut ? 'Edit cut-out' : 'Cut out by hand'}
          onPress={() => navigation.navigate('CutoutEditor', { itemId: item.id })}
        />
        <ListRow
          icon="image-outline"
          title="Replace photo"
          onPress={() => setIsSourceSheetVisible(true)}
        />
      </ListGroup>
      <PhotoSourceSheet
        isVisible={isSourceSheetVisible}
        title="Replace photo"
        message="It’s free, and you can remove the new photo’s background afterwards."
        photoPicker={photoPicker}
        onClose={() => setIsSourceSheetVisible(false)}
      />
      <ConfirmationSheet
        isVisible={newPhotoUri !== null}
        artwork={<ItemTile category={item.category} imageUri={newPhotoUri} size={PREVIEW_SIZE} />}
        title="Use this photo?"
        message="The old picture is deleted. This piece keeps its outfits and history."
        confirmLabel="Use this photo"
        isBusy={replacePhoto.isRunning}
        error={replacePhoto.errorMessage}
        onConfirm={() => newPhotoUri && replacePhoto.runAction(newPhotoUri)}
        onCancel={() => setNewPhotoUri(null)}
      />
    </>
  );
};
