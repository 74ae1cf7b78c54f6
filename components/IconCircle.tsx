import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONE_COLORS, type Tone } from '../constants/theme';
import { useTheme } from '../utils/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export const IconCircle: React.FC<IconCircleProps> = ({
  icon,
  tone = 'primary',
  size = 56,
  style,
}) => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
