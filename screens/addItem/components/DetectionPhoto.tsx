import React from 'react';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';
import type { Candidate } from '../../../common/aiJobs';
import { AppImage } from '../../../components/AppImage';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { Theme } from '../../../constants/theme';
import type { CandidateDraft } from '../../../types/aiJobRecords';
import { formatCount } from '../../../utils/format';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { getTagColor, NumberTag } from './NumberTag';

const MAX_HEIGHT_FRACTION = 0.32;
const TAG_HEIGHT = 20;
/** Narrower boxes show their number without the category. */
const MIN_LABELLED_BOX_WIDTH = 76;

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

interface DetectionPhotoProps {
  photoUri: string | null;
  aspectRatio: number;
  candidates: Candidate[];
  drafts: CandidateDraft[];
}

/** The whole photo with a box around each candidate, numbered like the cards. */
export const DetectionPhoto: React.FC<DetectionPhotoProps> = ({
  photoUri,
  aspectRatio,
  candidates,
  drafts,
}) => {
  const styles = useThemedStyles(createStyles);
  const { spacing } = useTheme();
  const windowSize = useWindowDimensions();
  const maxWidth = windowSize.width - 2 * spacing.lg;
  const width = Math.min(maxWidth, windowSize.height * MAX_HEIGHT_FRACTION * aspectRatio);
  const height = width / aspectRatio;

  const renderBox = (draft: CandidateDraft, tagIndex: number, index: number): React.ReactNode => {
    const { box } = candidates[index];
    const hasLabel = box.width * width >= MIN_LABELLED_BOX_WIDTH;
    const bounds = {
      left: formatPercentage(box.x),
      top: formatPercentage(box.y),
      width: formatPercentage(box.width),
      height: formatPercentage(box.height),
    };
    return (
      <View key={index} style={[styles.bounds, bounds]}>
        <View
          style={[
            styles.box,
            { borderColor: getTagColor(tagIndex) },
            !draft.isKept && styles.dashed,
          ]}
        />
        <NumberTag
          index={tagIndex}
          label={hasLabel ? CATEGORY_DETAILS[draft.category].label : undefined}
          style={[styles.tag, { top: -Math.min(TAG_HEIGHT - 2, box.y * height) }]}
        />
      </View>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Your photo, with ${formatCount(drafts.length, 'piece')} marked`}
      style={styles.frame}
    >
      <AppImage source={photoUri} blurRadius={24} style={styles.backdrop} />
      <View style={{ width, height }}>
        <AppImage source={photoUri} contentFit="fill" style={StyleSheet.absoluteFill} />
        {drafts.flatMap((draft, tagIndex) =>
          draft.candidateIndexes.map((index) => renderBox(draft, tagIndex, index)),
        )}
      </View>
    </View>
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
    backdrop: { ...StyleSheet.absoluteFill, opacity: 0.55 },
    bounds: { position: 'absolute' },
    box: { flex: 1, borderWidth: 2, borderRadius: radii.thumbnail, borderTopLeftRadius: 0 },
    dashed: { borderStyle: 'dashed' },
    tag: { position: 'absolute', left: 0, borderBottomLeftRadius: 0 },
  });
