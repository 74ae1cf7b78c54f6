import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { SelectableTile } from '../../../components/SelectableTile';
import { SpriteView } from '../../../components/SpriteView';
import type { AvatarQuestion } from '../../../hooks/account/useBackups';

interface AvatarChoiceSheetProps {
  question: AvatarQuestion;
  onCancel: () => void;
}

export const AvatarChoiceSheet: React.FC<AvatarChoiceSheetProps> = ({ question, onCancel }) => {
  const { phoneAvatar, archiveAvatar, selectAvatar } = question;
  const [chosenAvatar, setChosenAvatar] = useState(phoneAvatar);
  const options = [
    { label: 'On this phone', avatar: phoneAvatar },
    { label: 'In the backup', avatar: archiveAvatar },
  ];
  return (
    <ConfirmationSheet
      isVisible
      title="Which one is you?"
      message={
        chosenAvatar === phoneAvatar
          ? 'The backup has another avatar. This phone keeps just one.'
          : 'It replaces this phone’s avatar. Saved outfits stay as they are.'
      }
      confirmLabel="Use this avatar"
      onConfirm={() => selectAvatar(chosenAvatar)}
      onCancel={onCancel}
    >
      <View role="radiogroup" aria-label="Avatar" style={styles.options}>
        {options.map(({ label, avatar }) => (
          <SelectableTile
            key={label}
            label={label}
            isLabelVisible
            hasCheckMark
            isSelected={avatar === chosenAvatar}
            onPress={() => setChosenAvatar(avatar)}
            style={styles.option}
          >
            <SpriteView
              scale={2}
              config={{
                avatarTraits: avatar.traits,
                bodyShape: avatar.bodyShape,
                pose: 'stand',
                expression: 'smile',
                garments: [],
              }}
            />
          </SelectableTile>
        ))}
      </View>
    </ConfirmationSheet>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 12 },
  option: { flex: 1 },
});
