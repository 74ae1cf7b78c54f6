import React, { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Backdrop } from '../../../common/scenes/backdrops';
import type { SpriteConfig } from '../../../common/sprite/schemas';
import { AppImage } from '../../../components/AppImage';
import { Button } from '../../../components/Button';
import { ExportPreview } from '../../../components/ExportPreview';
import { InlineMessage } from '../../../components/InlineMessage';
import { Sheet } from '../../../components/Sheet';
import { SpriteView } from '../../../components/SpriteView';
import { Wordmark } from '../../../components/Wordmark';
import { THEMES } from '../../../constants/theme';
import { useViewExport } from '../../../hooks/useViewExport';
import { BackdropScene } from './BackdropScene';

/** Lengths in exported pixels. */
const CARD_SIZE = { widthPx: 1440, heightPx: 1120 };
const ART_PIXEL_SIZE = 8;
const PANEL_HEIGHT = 960;
const MARGIN = 36;
const WORDMARK_SIZE = 60;

interface PhotoCardSheetProps {
  photoUri: string;
  config: SpriteConfig;
  backdrop: Backdrop;
  onClose: () => void;
}

/** Previews and shares the outfit's photo beside its pixel version. Visible while mounted. */
export const PhotoCardSheet: React.FC<PhotoCardSheetProps> = ({
  photoUri,
  config,
  backdrop,
  onClose,
}) => {
  const cardRef = useRef<View>(null);
  const { share } = useViewExport(cardRef, CARD_SIZE);
  const [photoStatus, setPhotoStatus] = useState<'loading' | 'displayed' | 'failed'>('loading');

  const renderCard = (unit: number): React.ReactNode => {
    const scale = ART_PIXEL_SIZE * unit;
    const margin = MARGIN * unit;
    const panelStyle = [styles.panel, { borderRadius: margin }];
    return (
      <View style={[styles.card, { padding: margin, paddingBottom: 0 }]}>
        <View style={[styles.panels, { height: PANEL_HEIGHT * unit, gap: margin }]}>
          <View style={panelStyle}>
            <AppImage
              source={{ uri: photoUri }}
              contentPosition="top"
              blurRadius={40}
              style={StyleSheet.absoluteFill}
            />
            <AppImage
              testID="photo-card-photo"
              source={{ uri: photoUri }}
              contentFit="contain"
              onDisplay={() => setPhotoStatus('displayed')}
              onError={() => setPhotoStatus('failed')}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <View style={panelStyle}>
            <BackdropScene backdrop={backdrop} scale={scale} style={styles.scene}>
              <SpriteView config={config} scale={scale} />
            </BackdropScene>
          </View>
        </View>
        <View style={styles.signature}>
          <Wordmark fontSize={WORDMARK_SIZE * unit} />
        </View>
      </View>
    );
  };

  return (
    <Sheet
      isVisible
      hasTitleBar
      label="Me and pixel me"
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label="Share card"
          isBusy={share.isRunning}
          isDisabled={photoStatus !== 'displayed'}
          onPress={share.runAction}
        />
      }
    >
      <View style={styles.preview}>
        <ExportPreview viewRef={cardRef} label="Your photo beside your avatar" {...CARD_SIZE}>
          {renderCard}
        </ExportPreview>
      </View>
      {photoStatus === 'failed' && (
        <InlineMessage message="We couldn’t open this outfit’s photo." />
      )}
    </Sheet>
  );
};

const { colors } = THEMES.light;

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: CARD_SIZE.widthPx / CARD_SIZE.heightPx },
  card: { flex: 1, backgroundColor: colors.tilePink },
  panels: { flexDirection: 'row' },
  panel: { flex: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: colors.surface },
  scene: { position: 'absolute', bottom: 0 },
  signature: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
