import React from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../constants/theme';

export interface OutfitAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface OutfitActionBarProps {
  actions: OutfitAction[];
}

export const OutfitActionBar: React.FC<OutfitActionBarProps> = ({ actions }) => (
  <Card padding={4} style={styles.bar}>
    {actions.map(({ icon, label, onPress }) => (
      <PressableScale key={label} aria-label={label} onPress={onPress} style={styles.action}>
        <Icon name={icon} size={22} color="primaryText" />
        <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {label}
        </AppText>
      </PressableScale>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  action: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
