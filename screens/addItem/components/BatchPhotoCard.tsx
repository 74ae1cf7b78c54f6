import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { PHOTO_FAILURE_TITLES } from '../../../constants/aiJobTexts';
import { useCardLayout } from '../../../hooks/addItem/useCardLayout';
import { useFileUri } from '../../../hooks/useRecords';
import type { BatchEntry } from '../../../utils/addItem/batchEntries';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { createCardStyles } from './cardStyles';
import { NumberTag } from './NumberTag';

export function describeEntry({ status, errorCode }: BatchEntry): string {
  if (status === 'failed')
    return PHOTO_FAILURE_TITLES[errorCode ?? 'unknown'] ?? 'That didn’t work';
  return status === 'queued' ? 'Waiting' : 'Cutting out…';
}

interface BatchPhotoCardProps {
  entry: BatchEntry;
  onOpen: () => void;
}

/** A photo of the batch that has no candidates: queued, running or failed. */
export const BatchPhotoCard: React.FC<BatchPhotoCardProps> = ({ entry, onOpen }) => {
  const styles = useThemedStyles(createCardStyles);
  const { colors } = useTheme();
  const getFileUri = useFileUri();
  const { columnCount } = useCardLayout();
  const { index, status, photoPath, errorCode } = entry;
  const isFailed = status === 'failed';
  const hasActions = isFailed || status === 'queued';
  const description = describeEntry(entry);
  const label = `Photo ${index + 1}: ${description}`;

  const content = (
    <>
      <View
        style={[
          styles.picture,
          columnCount === 1 && styles.largePicture,
          photoStyles.frame,
          { backgroundColor: colors.surfaceMuted },
        ]}
      >
        {photoPath && errorCode !== 'unsupportedImage' ? (
          <AppImage
            source={getFileUri(photoPath)}
            recyclingKey={String(index)}
            // A queued photo is the picked file, which iOS would decode at its full size.
            enforceEarlyResizing
            style={[StyleSheet.absoluteFill, status !== 'running' && photoStyles.dimmed]}
          />
        ) : (
          <Icon name="image-outline" size={36} color="textSecondary" />
        )}
        <NumberTag index={index} style={styles.tag} />
      </View>
      <View aria-hidden style={styles.caption}>
        {status === 'running' && <ActivityIndicator size="small" color={colors.aiText} />}
        {status === 'queued' && <Icon name="time-outline" size={20} color="textSecondary" />}
        {isFailed && <Icon name="alert-circle" size={20} color="error" />}
        <AppText
          variant="footnoteStrong"
          color={isFailed ? 'error' : 'textSecondary'}
          style={styles.texts}
        >
          {description}
        </AppText>
        {hasActions && <Icon name="chevron-down" size={14} color="textSecondary" />}
      </View>
    </>
  );

  return hasActions ? (
    <PressableScale aria-label={label} onPress={onOpen} style={styles.card}>
      {content}
    </PressableScale>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.card}>
      {content}
    </View>
  );
};

const photoStyles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
