import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PhotoGuide } from '../../../hooks/usePhotoSource';
import { useTheme } from '../../../utils/theme';

const VIEW_BOX = '0 0 320 440';
const OUTLINE_PATHS: Record<PhotoGuide, string> = {
  garments: 'M28 4H292Q316 4 316 28V412Q316 436 292 436H28Q4 436 4 412V28Q4 4 28 4Z',
  face: 'M160 40A112 148 0 0 1 160 336A112 148 0 0 1 160 40Z',
  body: `M160 4A27 33 0 0 1 160 70A27 33 0 0 1 160 4Z
    M130 80H190Q214 82 219 108L238 226Q240 242 228 243Q218 243 215 230L199 142V214Q206 240 204 270
    L196 420Q196 436 183 436Q170 436 170 420L160 262L150 420Q150 436 137 436Q124 436 124 420
    L116 270Q114 240 121 214V142L105 230Q102 243 92 243Q80 242 82 226L101 108Q106 82 130 80Z`,
};

interface PhotoGuideOutlineProps {
  guide: PhotoGuide;
}

/** A dashed outline over the preview. Its dark edge keeps it visible on a bright scene. */
export const PhotoGuideOutline: React.FC<PhotoGuideOutlineProps> = ({ guide }) => {
  const { colors } = useTheme();
  const pathProps = {
    d: OUTLINE_PATHS[guide],
    fill: 'none',
    strokeDasharray: [8, 10],
    strokeLinecap: 'round',
  } as const;
  return (
    <View aria-hidden style={[styles.container, guide === 'body' && styles.fullHeight]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path {...pathProps} stroke={colors.fillShade} strokeWidth={4.5} />
        <Path {...pathProps} stroke={colors.onFill} strokeWidth={2} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: 64, marginBottom: 20, marginHorizontal: 16 },
  // The figure's head fits between the top controls.
  fullHeight: { marginTop: 24 },
});
