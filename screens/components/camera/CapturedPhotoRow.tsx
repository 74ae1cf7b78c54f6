import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import type { Photo } from '../../../types/media';
import { formatCount } from '../../../utils/format';
import { useThemedStyles } from '../../../utils/theme';

interface CapturedPhotoRowProps {
  photos: Photo[];
  maxPhotoCount: number;
  isCapturing: boolean;
  onUndo: () => void;
  onDone: () => void;
}

export const CapturedPhotoRow: React.FC<CapturedPhotoRowProps> = ({
  photos,
  maxPhotoCount,
  isCapturing,
  onUndo,
  onDone,
}) => {
  const styles = useThemedStyles(createStyles);
  const latestPhoto = photos.at(-1);
  return (
    <View style={styles.row}>
      {latestPhoto && (
        <AppImage enforceEarlyResizing source={latestPhoto.uri} style={styles.thumbnail} />
      )}
      <AppText role="status" aria-live="polite" variant="label" style={styles.count}>
        {latestPhoto ? `${photos.length} of` : 'Take up to'} {formatCount(maxPhotoCount, 'photo')}
      </AppText>
      {latestPhoto && (
        <IconButton
          icon="arrow-undo-outline"
          label="Remove last photo"
          isDisabled={isCapturing}
          onPress={onUndo}
        />
      )}
      <Button
        size="small"
        label="Done"
        isDisabled={!latestPhoto || isCapturing}
        onPress={onDone}
        style={styles.doneButton}
      />
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    thumbnail: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      borderRadius: radii.thumbnail,
      borderWidth: 2,
      borderColor: colors.onFill,
    },
    count: { flex: 1 },
    doneButton: { minWidth: 84 },
  });
