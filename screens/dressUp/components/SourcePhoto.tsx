import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { THEMES } from '../../../constants/theme';

interface SourcePhotoProps {
  uri: string;
}

/** The photo that an outfit was drawn from, pinned to a corner of the stage. A tap enlarges it. */
export const SourcePhoto: React.FC<SourcePhotoProps> = ({ uri }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableScale
        aria-label="View your photo"
        onPress={() => setIsOpen(true)}
        style={styles.print}
      >
        <AppImage source={{ uri }} contentPosition="top" style={styles.photo} />
      </PressableScale>
      {isOpen && (
        <Sheet
          isVisible
          hasTitleBar
          layout="list"
          label="Your photo"
          onClose={() => setIsOpen(false)}
        >
          <AppImage
            source={{ uri }}
            label="The outfit’s photo"
            contentFit="contain"
            style={styles.photo}
          />
        </Sheet>
      )}
    </>
  );
};

const { colors, floatingShadow, radii, spacing } = THEMES.light;

const styles = StyleSheet.create({
  print: {
    ...floatingShadow,
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: '22%',
    aspectRatio: 2 / 3,
    padding: 3,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  photo: { flex: 1, borderRadius: radii.thumbnail - 2 },
});
