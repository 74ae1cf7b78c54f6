import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Candidate } from '../../../common/aiJobs';
import { AppText } from '../../../components/AppText';
import { ItemTile } from '../../../components/ItemTile';
import { useFileUri, useItems } from '../../../hooks/useRecords';
import { findLikelyDuplicate } from '../../../utils/addItem/findLikelyDuplicate';

const DOUBT_TEXTS: Record<NonNullable<Candidate['doubt']>, string> = {
  mostlyHidden: 'Mostly hidden in this photo',
  sliver: 'Only a small piece shows',
  uncertain: 'We’re not sure about this one',
};

interface CandidateNotesProps {
  candidate: Candidate;
  showsDuplicate: boolean;
}

/** Why a candidate may not be worth paying for. */
export const CandidateNotes: React.FC<CandidateNotesProps> = ({ candidate, showsDuplicate }) => {
  const getFileUri = useFileUri();
  const { records } = useItems();
  const duplicate = useMemo(() => findLikelyDuplicate(candidate, records), [candidate, records]);
  return (
    <>
      {candidate.doubt && (
        <AppText variant="caption" color="warning" style={styles.note}>
          {DOUBT_TEXTS[candidate.doubt]}
        </AppText>
      )}
      {showsDuplicate && duplicate && (
        <View style={[styles.note, styles.row]}>
          <ItemTile
            category={duplicate.category}
            imageUri={getFileUri(duplicate.thumbnailPath)}
            padding={2}
            style={styles.thumbnail}
          />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {`You may already have this: ${duplicate.name}`}
          </AppText>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4, paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  thumbnail: { width: 40, height: 40 },
  text: { flex: 1 },
});
