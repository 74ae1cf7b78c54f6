import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DEFAULT_BODY_SHAPE } from '../../../common/sprite/defaultAvatar';
import { CROP_SIZES } from '../../../common/sprite/spriteCrops';
import { AppText } from '../../../components/AppText';
import { getTileColor } from '../../../components/OutfitTile';
import { SpriteView } from '../../../components/SpriteView';
import type { Person } from '../../../utils/social/groupFriendships';
import { useTheme } from '../../../utils/theme';

interface PortraitProps {
  person: Person;
  /** Points per sprite pixel. */
  scale?: 1 | 2;
  style?: StyleProp<ViewStyle>;
}

/** A decorative pixel head on the default body, or an initial for a person without a portrait. */
export const Portrait: React.FC<PortraitProps> = ({ person, scale = 1, style }) => {
  const { colors } = useTheme();
  const size = CROP_SIZES.head.width * scale;
  const backgroundColor = colors[getTileColor(person.uid)];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }, style]}
    >
      {person.portrait ? (
        <SpriteView
          crop="head"
          scale={scale}
          config={{
            avatarTraits: person.portrait,
            bodyShape: DEFAULT_BODY_SHAPE,
            pose: 'stand',
            expression: 'smile',
            garments: [],
          }}
        />
      ) : (
        <AppText
          variant={scale === 1 ? 'headline' : 'display'}
          color="onTile"
          allowFontScaling={false}
        >
          {Array.from(person.displayName.trim())[0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: 999 },
});
