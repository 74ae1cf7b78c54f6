import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { StyleSheet } from 'react-native';
import { InlineMessage } from '../../../components/InlineMessage';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import type { OutfitDraft } from '../../../hooks/dressUp/useOutfitDraft';
import type { OutfitSlots } from '../../../hooks/dressUp/useOutfitSlots';
import { useShuffle } from '../../../hooks/dressUp/useShuffle';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentAvatar } from '../../../hooks/useCurrentAvatar';
import { OutfitComposer } from './OutfitComposer';

interface FromItemsPanelProps {
  slots: OutfitSlots;
  draft: OutfitDraft;
}

export const FromItemsPanel: React.FC<FromItemsPanelProps> = ({ slots, draft }) => {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { avatar } = useCurrentAvatar();
  const shuffle = useShuffle(slots);
  const { editedOutfit, detachOutfit } = draft;
  const isWindowShort = useIsWindowShort();
  // Above the stage, the invitation would then push the rail off the screen.
  const isSpaceShort = useIsTextLarge() || isWindowShort;

  const avatarInvitation = !editedOutfit && !avatar && (
    <InlineMessage
      tone="info"
      icon="sparkles"
      message="Not you yet?"
      action={{ label: 'Make it you', onPress: () => navigation.navigate('AvatarBuilder') }}
      style={styles.message}
    />
  );

  return (
    <>
      {editedOutfit && (
        <InlineMessage
          tone="info"
          icon="create-outline"
          message={`Editing ${editedOutfit.name}`}
          action={{ label: 'Stop', onPress: detachOutfit }}
          style={styles.message}
        />
      )}
      {!isSpaceShort && avatarInvitation}
      <OutfitComposer
        slots={slots}
        isPaused={!isFocused}
        onShuffle={shuffle}
        onAddItem={() => navigation.navigate('AddItem')}
      />
      {isSpaceShort && avatarInvitation}
    </>
  );
};

const styles = StyleSheet.create({ message: { marginVertical: -4 } });
