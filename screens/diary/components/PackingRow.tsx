import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CheckIndicator } from '../../../components/CheckIndicator';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { ItemTile } from '../../../components/ItemTile';
import { PressableScale } from '../../../components/PressableScale';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { Theme } from '../../../constants/theme';
import { useFileUri } from '../../../hooks/useRecords';
import type { PackingEntry } from '../../../utils/diary/trips';
import { useThemedStyles } from '../../../utils/theme';

const TILE_SIZE = 40;

interface PackingRowProps {
  entry: PackingEntry;
  /** The days that need the entry. */
  note: string;
  onToggle: (entry: PackingEntry) => void;
  /** Offered for an extra. */
  onRemove: (entry: PackingEntry) => void;
}

export const PackingRow: React.FC<PackingRowProps> = ({ entry, note, onToggle, onRemove }) => {
  const styles = useThemedStyles(createStyles);
  const getFileUri = useFileUri();
  const isTextLarge = useIsTextLarge();
  const { name, item, dates, isPacked } = entry;
  const isExtra = dates.length === 0;

  return (
    <View style={styles.container}>
      <PressableScale
        role="checkbox"
        aria-label={`${name}, ${note}`}
        aria-checked={isPacked}
        haptic="selection"
        onPress={() => onToggle(entry)}
        style={styles.row}
      >
        {item ? (
          <ItemTile
            size={TILE_SIZE}
            category={item.category}
            imageUri={getFileUri(item.thumbnailPath)}
          />
        ) : (
          <IconCircle icon="briefcase-outline" tone="neutral" size={TILE_SIZE} />
        )}
        <View
          style={[styles.texts, !isTextLarge && styles.inlineTexts, isExtra && styles.extraTexts]}
        >
          <AppText color={isPacked ? 'textSecondary' : 'text'} style={styles.name}>
            {name}
          </AppText>
          {!isExtra && (
            <AppText variant="footnote" color="textSecondary">
              {note}
            </AppText>
          )}
        </View>
        <CheckIndicator isChecked={isPacked} />
      </PressableScale>
      {isExtra && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={`Remove ${name}`}
          onPress={() => onRemove(entry)}
          style={styles.removeButton}
        />
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { justifyContent: 'center' },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: 6,
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
    },
    texts: { flex: 1, columnGap: spacing.sm },
    inlineTexts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    extraTexts: { marginRight: 44 },
    name: { flexShrink: 1 },
    removeButton: { position: 'absolute', right: 48 },
  });
