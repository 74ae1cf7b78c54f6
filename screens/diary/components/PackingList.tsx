import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/ListGroup';
import { ProgressBar } from '../../../components/ProgressBar';
import { StateView } from '../../../components/StateView';
import { usePackingActions } from '../../../hooks/diary/useTripActions';
import type { Trip } from '../../../types/plannerRecords';
import { countPacked, describeEntryDays, type PackingEntry } from '../../../utils/diary/trips';
import { PackingRow } from './PackingRow';

export const PackingList: React.FC<{ trip: Trip; entries: PackingEntry[] }> = ({
  trip,
  entries,
}) => {
  const { toggleEntry, removeEntry } = usePackingActions(trip.id);
  const packedCount = countPacked(entries);
  const isComplete = packedCount === entries.length;

  if (entries.length === 0) {
    return (
      <Card>
        <StateView
          size="section"
          illustration="empty-outfits"
          title="Nothing to pack yet"
          message="Plan an outfit for each day, and the packing list writes itself."
        />
      </Card>
    );
  }
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="headline" style={styles.title}>
          Packing list
        </AppText>
        <AppText variant="footnote" color={isComplete ? 'success' : 'textSecondary'}>
          {isComplete ? 'All packed' : `${packedCount} of ${entries.length}`}
        </AppText>
        <ProgressBar
          label="Packed"
          progress={packedCount / entries.length}
          color={isComplete ? 'success' : 'primary'}
          style={styles.progress}
        />
      </View>
      <ListGroup>
        {entries.map((entry) => (
          <PackingRow
            key={entry.key}
            entry={entry}
            note={describeEntryDays(entry, trip)}
            onToggle={toggleEntry}
            onRemove={removeEntry}
          />
        ))}
      </ListGroup>
    </>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexGrow: 1 },
  progress: { width: 96, alignSelf: 'center' },
});
