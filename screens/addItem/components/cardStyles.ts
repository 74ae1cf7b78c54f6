import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';

/** Half the gap between two cards. */
export const CELL_PADDING = 6;
const PICTURE_HEIGHT = 112;

/** The layout that the cards of candidates and of a batch's photos share. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- StyleSheet infers it.
export const createCardStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      padding: spacing.xs,
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    keptCard: { borderColor: colors.primary },
    picture: { height: PICTURE_HEIGHT, borderRadius: radii.tile, overflow: 'hidden' },
    largePicture: { height: 2 * PICTURE_HEIGHT },
    tag: { position: 'absolute', top: 6, left: 6 },
    indicator: { position: 'absolute', top: 4, right: 4 },
    enlargeButton: { position: 'absolute', right: -2, bottom: -2 },
    caption: {
      minHeight: MIN_TOUCH_TARGET + spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      padding: spacing.xs,
    },
    texts: { flex: 1 },
  });
