import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import type { Person } from '../../../utils/social/groupFriendships';
import { useThemedStyles } from '../../../utils/theme';
import { Portrait } from './Portrait';

interface PersonLabelProps {
  person: Person;
  /** Replaces the handle under the name. */
  subtitle?: string;
  /** Makes the name a heading of one line, and limits the font scale to fit a screen's header. */
  isTitle?: boolean;
}

/** A portrait and name that fill the free width of a row. */
export const PersonLabel: React.FC<PersonLabelProps> = ({ person, subtitle, isTitle = false }) => {
  const styles = useThemedStyles(createStyles);
  const maxFontScale = isTitle ? COMPACT_FONT_SCALE_LIMIT : undefined;
  return (
    <View style={styles.label}>
      <Portrait person={person} />
      <View style={styles.texts}>
        <AppText
          role={isTitle ? 'heading' : undefined}
          variant="label"
          numberOfLines={isTitle ? 1 : 2}
          maxFontSizeMultiplier={maxFontScale}
        >
          {person.displayName}
        </AppText>
        <AppText
          variant="footnote"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {subtitle ?? `@${person.handle}`}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1, gap: 2 },
  });
