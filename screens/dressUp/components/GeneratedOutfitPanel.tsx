import React from 'react';
import { DEFAULT_BACKDROP, type Backdrop } from '../../../common/scenes/backdrops';
import { InlineMessage } from '../../../components/InlineMessage';
import { useOutfitRedraw } from '../../../hooks/dressUp/useOutfitRedraw';
import { useFileUri } from '../../../hooks/useRecords';
import type { GeneratedOutfit } from '../../../types/records';
import { BackdropPicker } from './BackdropPicker';
import { BackdropStage } from './BackdropStage';
import { ShareOptions } from './ShareOptions';
import { SourcePhoto } from './SourcePhoto';

interface GeneratedOutfitPanelProps {
  outfit: GeneratedOutfit;
  onBackdropChange: (backdrop: Backdrop) => void;
}

/** The top of a generated outfit's page: its picture, its backdrops and the ways to share it. */
export const GeneratedOutfitPanel: React.FC<GeneratedOutfitPanelProps> = ({
  outfit,
  onBackdropChange,
}) => {
  const getFileUri = useFileUri();
  const { isOutdated, redraw } = useOutfitRedraw(outfit);
  const { name, spriteConfig, sourcePhotoPath, backdrop = DEFAULT_BACKDROP } = outfit;
  const photoUri = sourcePhotoPath && getFileUri(sourcePhotoPath);

  return (
    <>
      <BackdropStage config={spriteConfig} backdrop={backdrop} label={`Your avatar in ${name}`}>
        {photoUri && <SourcePhoto uri={photoUri} />}
      </BackdropStage>
      {isOutdated && (
        <InlineMessage
          tone="info"
          icon="sparkles"
          message="Your avatar has changed."
          action={{ label: 'Redraw for free', onPress: redraw.runAction }}
        />
      )}
      <BackdropPicker value={backdrop} onChange={onBackdropChange} />
      <ShareOptions config={spriteConfig} backdrop={backdrop} photoUri={photoUri} />
    </>
  );
};
