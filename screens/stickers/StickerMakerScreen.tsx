import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ColorSwatchPicker } from '../../components/ColorSwatchPicker';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { useStickerArtwork } from '../../hooks/stickers/useStickerArtwork';
import { useStickerDraftActions } from '../../hooks/stickers/useStickerDraftActions';
import { useStickerSource, type SourceType } from '../../hooks/stickers/useStickerSource';
import type { ScreenProps } from '../../types/navigation';
import { OUTLINE_COLORS } from '../../utils/stickers/stickerOptions';
import { MakerPreview } from './components/MakerPreview';
import { NoSourceState } from './components/NoSourceState';
import { SourceStrip } from './components/SourceStrip';
import { StickerCapture } from './components/StickerCapture';

const SOURCE_TYPE_OPTIONS: SegmentOption<SourceType>[] = [
  { value: 'avatar', label: 'Avatar' },
  { value: 'outfit', label: 'Outfit' },
  { value: 'item', label: 'Item' },
];

export const StickerMakerScreen: React.FC<ScreenProps<'StickerMaker'>> = ({
  navigation,
  route,
}) => {
  const source = useStickerSource(route.params);
  const { sourceType, selectedOption, status } = source;
  const { artwork, errorMessage } = useStickerArtwork(selectedOption);
  const [outlineColor, setOutlineColor] = useState(OUTLINE_COLORS[0].value);
  const { save, share, captureRequest } = useStickerDraftActions();
  const sourceId = selectedOption?.sourceId ?? null;
  const draft = artwork && { sourceType, sourceId, artwork, outlineColor };
  const hasNoSource = status !== 'loading' && !selectedOption;

  return (
    <Screen
      isScrollable
      header={<Header title="Sticker Maker" onBack={() => navigation.goBack()} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share-outline"
            label="Share"
            isBusy={share.isRunning}
            isDisabled={!draft || save.isRunning}
            onPress={() => draft && share.runAction(draft)}
          />
          <Button
            label="Save sticker"
            isBusy={save.isRunning}
            isDisabled={!draft || share.isRunning}
            onPress={() => draft && save.runAction(draft)}
          />
        </ButtonRow>
      }
    >
      {hasNoSource ? (
        <NoSourceState source={source} />
      ) : (
        <MakerPreview
          source={source}
          artwork={artwork}
          errorMessage={errorMessage}
          outlineColor={outlineColor}
        />
      )}
      <SegmentedControl
        label="Make it from"
        options={SOURCE_TYPE_OPTIONS}
        value={sourceType}
        onChange={source.setSourceType}
      />
      {!hasNoSource && (
        <>
          <SourceStrip source={source} />
          <Card padding={6} style={styles.outline}>
            <AppText variant="footnoteStrong" style={styles.outlineLabel}>
              Outline
            </AppText>
            <ColorSwatchPicker
              label="Outline"
              options={OUTLINE_COLORS}
              value={outlineColor}
              onChange={setOutlineColor}
            />
          </Card>
        </>
      )}
      {captureRequest && <StickerCapture {...captureRequest} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  outline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  outlineLabel: { marginLeft: 6 },
});
