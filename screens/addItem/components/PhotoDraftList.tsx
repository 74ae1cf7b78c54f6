import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ItemTile } from '../../../components/ItemTile';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { PhotoItemDraft } from '../../../hooks/addItem/usePhotoItemForm';
import { getDefaultName, type ItemDetails } from '../../../utils/itemDetails';
import { CategoryChips } from './CategoryChips';
import { ItemDetailsFields } from './ItemDetailsFields';

interface PhotoDraftListProps {
  drafts: PhotoItemDraft[];
  onChange: (ids: string[], changes: Partial<ItemDetails>) => void;
  onSkip: (id: string) => void;
}

/** One category for all photos, and a row for each that opens its own details. */
export const PhotoDraftList: React.FC<PhotoDraftListProps> = ({ drafts, onChange, onSkip }) => {
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedDraft = drafts.find(({ id }) => id === editedId);
  const closeSheet = (): void => setEditedId(null);
  const [{ category: firstCategory }] = drafts;

  const renderRow = (draft: PhotoItemDraft, index: number): React.ReactNode => (
    <Card key={draft.id} padding={6} style={styles.row}>
      <PressableScale
        aria-label={`Edit photo ${index + 1}`}
        onPress={() => setEditedId(draft.id)}
        style={[styles.row, styles.fill]}
      >
        <ItemTile
          category={draft.category}
          imageUri={draft.photoUri ?? null}
          padding={2}
          style={styles.thumbnail}
        />
        <View style={styles.fill}>
          <AppText variant="label">{draft.name.trim() || getDefaultName(draft)}</AppText>
          <AppText variant="footnote" color="primaryText">
            {draft.name.trim() ? `${CATEGORY_DETAILS[draft.category].label} · Edit` : 'Add a name'}
          </AppText>
        </View>
      </PressableScale>
      <IconButton
        icon="close"
        label={`Skip photo ${index + 1}`}
        color="textSecondary"
        onPress={() => onSkip(draft.id)}
      />
    </Card>
  );

  return (
    <>
      <CategoryChips
        label="Category for all"
        value={drafts.every(({ category }) => category === firstCategory) ? firstCategory : null}
        onChange={(category) =>
          onChange(
            drafts.map(({ id }) => id),
            { category },
          )
        }
      />
      {drafts.map(renderRow)}
      {editedDraft && (
        <Sheet
          isVisible
          hasTitleBar
          label="Item details"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <ItemDetailsFields
            details={editedDraft}
            onChange={(changes) => onChange([editedDraft.id], changes)}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  thumbnail: { width: 64, height: 64 },
});
