import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AvatarTraits } from '../../../common/sprite/schemas';
import { changeTraits } from '../../../common/traitCorrections';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import type { Theme } from '../../../constants/theme';
import { TOUCH_UP_TABS, type TouchUpTab } from '../../../utils/dressUp/touchUpOptions';
import { useThemedStyles } from '../../../utils/theme';
import { TouchUpOptions } from './TouchUpOptions';

interface TouchUpPanelProps {
  traits: AvatarTraits;
  /** The traits before any change. Their colours stay selectable. */
  originalTraits: AvatarTraits;
  onChange: (traits: AvatarTraits) => void;
}

export const TouchUpPanel: React.FC<TouchUpPanelProps> = ({ traits, originalTraits, onChange }) => {
  const styles = useThemedStyles(createStyles);
  const [tab, setTab] = useState<TouchUpTab>(TOUCH_UP_TABS[0]);
  const isWindowShort = useIsWindowShort();
  const isTextLarge = useIsTextLarge();
  const isCompact = isWindowShort || isTextLarge;

  return (
    <Card padding={0} style={styles.card}>
      {!isCompact && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="headline">
            Touch up
          </AppText>
          <Badge tone="success" label="Free" />
        </View>
      )}
      <View role="radiogroup" aria-label="Touch up" style={styles.tabs}>
        {TOUCH_UP_TABS.map((name) => (
          <Chip
            key={name}
            isStretched
            label={name}
            isSelected={name === tab}
            onPress={() => setTab(name)}
          />
        ))}
      </View>
      <View style={styles.options}>
        <TouchUpOptions
          key={tab}
          tab={tab}
          traits={traits}
          originalTraits={originalTraits}
          isCompact={isCompact}
          onChange={(changes) => onChange(changeTraits(traits, changes))}
        />
      </View>
    </Card>
  );
};

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    tabs: {
      flexDirection: 'row',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      marginTop: spacing.xs,
    },
    options: {
      flex: 1,
      overflow: 'hidden',
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
