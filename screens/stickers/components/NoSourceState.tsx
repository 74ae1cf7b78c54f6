import React from 'react';
import { Button } from '../../../components/Button';
import { StateView } from '../../../components/StateView';
import type { StickerSource } from '../../../hooks/stickers/useStickerSource';

const SOURCE_NAMES = { avatar: 'avatar', outfit: 'outfits', item: 'items' };

interface NoSourceStateProps {
  source: StickerSource;
}

/** For a source type whose records are absent or failed to load. */
export const NoSourceState: React.FC<NoSourceStateProps> = ({ source }) => {
  const isOutfit = source.sourceType === 'outfit';
  if (source.status === 'failed') {
    return (
      <StateView
        isAlert
        illustration="state-failed"
        title={`We couldn’t open your ${SOURCE_NAMES[source.sourceType]}`}
        message="Nothing has been deleted."
      >
        <Button label="Try again" icon="refresh" variant="secondary" onPress={source.retryLoad} />
      </StateView>
    );
  }
  return (
    <StateView
      illustration={isOutfit ? 'empty-outfits' : 'empty-closet'}
      title={`No ${SOURCE_NAMES[source.sourceType]} yet`}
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
