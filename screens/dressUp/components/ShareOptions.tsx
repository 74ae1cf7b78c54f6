import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Backdrop } from '../../../common/scenes/backdrops';
import type { SpriteConfig } from '../../../common/sprite/schemas';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useOutfitSharing } from '../../../hooks/dressUp/useOutfitSharing';
import { OutfitPictureCapture } from './OutfitPictureCapture';
import { PhotoCardSheet } from './PhotoCardSheet';

interface ShareOptionsProps {
  config: SpriteConfig;
  backdrop: Backdrop;
  /** The photo that the outfit was drawn from. It adds the photo card. */
  photoUri: string | null;
}

/** The ways to send a generated outfit. */
export const ShareOptions: React.FC<ShareOptionsProps> = ({ config, backdrop, photoUri }) => {
  const { sharePicture, shareAnimation, captureRequest } = useOutfitSharing(config, backdrop);
  const [isCardOpen, setIsCardOpen] = useState(false);
  const buttonProps = { size: 'small', variant: 'outline', style: styles.button } as const;

  return (
    <View style={styles.row}>
      <AppText variant="footnoteStrong">Share as</AppText>
      <View style={styles.formats}>
        <Button
          {...buttonProps}
          icon="share-outline"
          label="Picture"
          accessibilityLabel="Share as picture"
          isBusy={sharePicture.isRunning}
          onPress={sharePicture.runAction}
        />
        <Button
          {...buttonProps}
          icon="play-circle-outline"
          label="Animation"
          accessibilityLabel="Share as animation"
          isBusy={shareAnimation.isRunning}
          onPress={shareAnimation.runAction}
        />
      </View>
      {photoUri && (
        <Button
          {...buttonProps}
          icon="images-outline"
          label="Photo beside pixel me"
          onPress={() => setIsCardOpen(true)}
        />
      )}
      {captureRequest && <OutfitPictureCapture {...captureRequest} />}
      {photoUri && isCardOpen && (
        <PhotoCardSheet
          photoUri={photoUri}
          config={config}
          backdrop={backdrop}
          onClose={() => setIsCardOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  formats: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
