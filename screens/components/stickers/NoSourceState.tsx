import React from 'react';
import { Button } from '../../../components/Button';
import { StateView } from '../../../components/StateView';
import type { StickerSource } from '../../../hooks/stickers/useStickerSource';

interface NoSourceStateProps {
  source: StickerSource;
}

/** For outfits or items that are absent or failed to load. */
export const NoSourceState: React.FC<NoSourceStateProps> = ({ source }) => {
  const isOutfit = source.sourceType === 'outfit';
  if (source.status === 'failed') {
    return (
      <StateView
        isAlert
        illustration="state-no-clothing-found"
        title={`We couldn’t open your ${source.sourceType}s`}
        message="Nothing has been deleted."
      >
        <Button label="Try again" icon="refresh" variant="secondary" onPress={source.reload} />
      </StateView>
    );
  }
  return (
    <StateView
      illustration={isOutfit ? 'empty-outfits' : 'empty-closet'}
      title={`No ${source.sourceType}s yet`}
      message={isOutfit ? 'Save a look in Dress-Up first.' : 'Add a piece to your closet first.'}
    >
      <Button
        label="Use my avatar"
        variant="secondary"
        onPress={() => source.setSourceType('avatar')}
      />
    </StateView>
  );
};
