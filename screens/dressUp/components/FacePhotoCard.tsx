import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { InlineMessage } from '../../../components/InlineMessage';
import type { Theme } from '../../../constants/theme';
import type { PhotoChoice } from '../../../hooks/dressUp/usePhotoChoice';
import { useThemedStyles } from '../../../utils/theme';

interface FacePhotoCardProps {
  photoChoice: PhotoChoice;
  errorMessage: string | null;
}

export const FacePhotoCard: React.FC<FacePhotoCardProps> = ({ photoChoice, errorMessage }) => {
  const styles = useThemedStyles(createStyles);
  const { photoUri, isDecoding, takePhoto, pickPhoto } = photoChoice;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.frame}>
          {photoUri ? (
            <AppImage
              source={{ uri: photoUri }}
              label="Your face photo"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name="person" size={44} color="borderStrong" />
          )}
        </View>
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <AppText variant="label">Face photo</AppText>
            {photoUri && <Icon name="checkmark-circle" size={18} color="success" />}
          </View>
          <AppText variant="footnote" color="textSecondary">
            Look straight ahead, in good light, with no hat.
          </AppText>
          <View style={styles.actions}>
            <Button
              size="small"
              variant="secondary"
              icon="camera-outline"
              label={photoUri ? 'Retake' : 'Selfie'}
              accessibilityLabel={photoUri ? 'Retake the selfie' : 'Take a selfie'}
              isBusy={isDecoding}
              onPress={takePhoto}
              style={styles.cameraButton}
            />
            <IconButton
              variant="tint"
              icon="images-outline"
              label="Pick from photos"
              onPress={pickPhoto}
            />
          </View>
        </View>
      </View>
      {errorMessage ? <InlineMessage isPlain message={errorMessage} /> : null}
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { padding: spacing.md, gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    frame: {
      width: '29%',
      maxWidth: 120,
      aspectRatio: 96 / 112,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.tile,
      backgroundColor: colors.surfaceMuted,
    },
    details: { flex: 1, gap: spacing.xs },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
    cameraButton: { flexGrow: 1 },
  });
