import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PressableScale } from '../../../components/PressableScale';
import { RecyclingList } from '../../../components/RecyclingList';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import type { Theme } from '../../../constants/theme';
import type { EditorPhoto } from '../../../hooks/stickers/useEditorPhoto';
import { useFileUri } from '../../../hooks/useRecords';
import type { Snap } from '../../../types/records';
import { formatFullDate } from '../../../utils/dateFormats';
import { isOutfitRender } from '../../../utils/snapMedia';
import { useThemedStyles } from '../../../utils/theme';

interface PhotoChoiceSheetProps {
  snaps: Snap[];
  editorPhoto: EditorPhoto;
  onClose: () => void;
}

export const PhotoChoiceSheet: React.FC<PhotoChoiceSheetProps> = ({
  snaps,
  editorPhoto,
  onClose,
}) => {
  const styles = useThemedStyles(createStyles);
  const getFileUri = useFileUri();

  const renderSnap = ({ item: snap }: { item: Snap }): React.ReactElement => (
    <PressableScale
      aria-label={`Snap from ${formatFullDate(snap.date)}`}
      onPress={() => {
        onClose();
        editorPhoto.openSnap(snap.id);
      }}
      style={styles.cell}
    >
      <AppImage
        source={{ uri: getFileUri(snap.thumbnailPath) }}
        recyclingKey={snap.id}
        contentFit={isOutfitRender(snap) ? 'contain' : 'cover'}
        contentPosition="top"
        style={styles.thumbnail}
      />
    </PressableScale>
  );

  const header = (
    <View style={styles.header}>
      <ListGroup color="background">
        <ListRow
          icon="images-outline"
          title="Pick from Photos"
          subtitle="Any picture on this phone"
          onPress={() => {
            onClose();
            editorPhoto.pickPhoto();
          }}
        />
      </ListGroup>
      <SectionHeader variant="label" title="Your snaps" />
    </View>
  );

  return (
    <Sheet isVisible hasTitleBar layout="list" label="Choose a photo" onClose={onClose}>
      <View style={styles.grid}>
        <RecyclingList
          data={snaps}
          numColumns={3}
          keyExtractor={({ id }) => id}
          renderItem={renderSnap}
          ListHeaderComponent={header}
        />
      </View>
    </Sheet>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    grid: { flex: 1, margin: -spacing.xs },
    header: { gap: spacing.md, padding: spacing.xs },
    cell: { padding: spacing.xs },
    thumbnail: { aspectRatio: 3 / 4, borderRadius: radii.tile, backgroundColor: colors.tileLilac },
  });
