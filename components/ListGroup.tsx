import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken, Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface ListGroupProps {
  /** A small heading above the card. */
  title?: string;
  /** `background` suits a group inside a sheet. */
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

/** A card with a divider between its direct children. */
export const ListGroup: React.FC<ListGroupProps> = ({ title, color, style, children }) => {
  const styles = useThemedStyles(createStyles);
  const rows = React.Children.toArray(children).filter(React.isValidElement);
  return (
    <View style={style}>
      {title ? (
        <AppText role="heading" variant="footnoteStrong" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card color={color} padding={0}>
        {rows.map((row, index) => (
          <React.Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </React.Fragment>
        ))}
      </Card>
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    title: { marginHorizontal: spacing.lg, marginBottom: 6 },
    divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
  });
