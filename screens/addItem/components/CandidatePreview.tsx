import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Candidate } from '../../../common/aiJobs';
import { AppImage } from '../../../components/AppImage';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import { THEMES } from '../../../constants/theme';
import type { CandidateDraft } from '../../../types/aiJobRecords';

/** The previews are opaque on white and are multiplied with the tile, so a darker tile would tint them. */
const { colors, radii } = THEMES.light;

function calculateRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

interface CandidatePreviewProps {
  draft: CandidateDraft;
  /** All candidates of the draft's photo. */
  candidates: Candidate[];
  style: StyleProp<ViewStyle>;
}

/** A draft's cut-outs on its category's tile. Merged ones are arranged as in the photo. */
export const CandidatePreview: React.FC<CandidatePreviewProps> = ({ draft, candidates, style }) => {
  const parts = draft.candidateIndexes.map((index) => ({ index, ...candidates[index] }));
  const isRow =
    calculateRange(parts.map(({ box }) => box.x + box.width / 2)) >
    calculateRange(parts.map(({ box }) => box.y + box.height / 2));
  parts.sort((first, second) => (isRow ? first.box.x - second.box.x : first.box.y - second.box.y));
  const backgroundColor =
    colors[draft.isKept ? CATEGORY_DETAILS[draft.category].tileColor : 'surfaceMuted'];

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }, style]}>
      <View style={[styles.parts, isRow && styles.row]}>
        {parts.map(({ index, box, preview }) => (
          <AppImage
            key={index}
            source={{ uri: `data:image/jpeg;base64,${preview}` }}
            recyclingKey={preview}
            contentFit="contain"
            style={{ flex: 100 * (isRow ? box.width : box.height) }}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radii.tile, isolation: 'isolate' },
  parts: { flex: 1, margin: 6, mixBlendMode: 'multiply' },
  row: { flexDirection: 'row' },
});
