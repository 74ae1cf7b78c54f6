import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { IconButton } from '../../../components/IconButton';
import { Illustration } from '../../../components/Illustration';
import { Skeleton } from '../../../components/Skeleton';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import type { Theme } from '../../../constants/theme';
import type { PhotoChoice } from '../../../hooks/dressUp/usePhotoChoice';
import { useThemedStyles } from '../../../utils/theme';

interface OutfitPhotoPanelProps {
  photoChoice: PhotoChoice;
}

/** Asks for a full-body photo, then shows it. */
export const OutfitPhotoPanel: React.FC<OutfitPhotoPanelProps> = ({ photoChoice }) => {
  const styles = useThemedStyles(createStyles);
  const isShortWindow = useIsWindowShort();
  const { photoUri, isDecoding, takePhoto, pickPhoto } = photoChoice;

  if (isDecoding) {
    return (
      <View style={styles.panel}>
        <DelayedReveal label="Opening your photo" style={StyleSheet.absoluteFill}>
          <Skeleton radius="card" style={StyleSheet.absoluteFill} />
        </DelayedReveal>
      </View>
    );
  }
  if (photoUri) {
    return (
      <View style={[styles.panel, styles.filledPanel]}>
        <AppImage
          source={{ uri: photoUri }}
          label="Your outfit photo"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <IconButton
          variant="overlay"
          icon="camera"
          label="Take another photo"
          onPress={takePhoto}
        />
        <IconButton
          variant="overlay"
          icon="images"
          label="Pick another photo"
          onPress={pickPhoto}
        />
      </View>
    );
  }
  return (
    <View style={[styles.panel, styles.emptyPanel]}>
      <Illustration name="empty-outfits" scale={isShortWindow ? 1 : 2} />
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" align="center">
          Show us your outfit
        </AppText>
        <AppText color="textSecondary" align="center">
          Head to toe, shoes and all.
        </AppText>
      </View>
      <ButtonRow>
        <Button size="small" icon="camera" label="Take a photo" onPress={takePhoto} />
        <Button
          size="small"
          variant="secondary"
          icon="images-outline"
          label="Pick one"
          onPress={pickPhoto}
        />
      </ButtonRow>
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      flexGrow: 1,
      minHeight: 228,
      maxHeight: 560,
      padding: spacing.sm,
      gap: spacing.sm,
      overflow: 'hidden',
      borderRadius: radii.card,
    },
    filledPanel: {
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      backgroundColor: colors.surfaceMuted,
    },
    emptyPanel: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    texts: { gap: spacing.xs, marginBottom: spacing.xs },
  });
