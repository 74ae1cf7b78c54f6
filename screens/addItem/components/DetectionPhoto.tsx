import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Candidate } from '../../../common/aiJobs';
import { AppImage } from '../../../components/AppImage';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import type { CandidateDraft } from '../../../types/aiJobRecords';
import { arrangeTags } from '../../../utils/addItem/arrangeTags';
import { formatCount } from '../../../utils/format';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { getTagColor, NumberTag } from './NumberTag';

const MAX_HEIGHT_FRACTION = 0.32;
const TAG_HEIGHT = 20;
const NUMBER_TAG_WIDTH = 24;
/** Narrower boxes show their number without the category. */
const LABELLED_TAG_WIDTH = 76;
const OUTLINE_WIDTH = 2;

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
  const tagScale = Math.min(Math.max(windowSize.fontScale, 1), COMPACT_FONT_SCALE_LIMIT);

  const markers = drafts.flatMap((draft, tagIndex) =>
    draft.candidateIndexes.map((candidateIndex) => {
      const { box } = candidates[candidateIndex];
      const bounds = {
        left: box.x * width,
        top: box.y * height,
        width: box.width * width,
        height: box.height * height,
      };
      const hasLabel = bounds.width >= LABELLED_TAG_WIDTH * tagScale;
      const label = hasLabel ? CATEGORY_DETAILS[draft.category].label : undefined;
      return { candidateIndex, tagIndex, bounds, label, isKept: draft.isKept };
    }),
  );
  const tags = arrangeTags(
    markers.map(({ bounds, label }) => ({
      left: bounds.left,
      top: Math.max(0, bounds.top + OUTLINE_WIDTH - TAG_HEIGHT * tagScale),
      width: (label ? LABELLED_TAG_WIDTH : NUMBER_TAG_WIDTH) * tagScale,
      height: TAG_HEIGHT * tagScale,
    })),
  );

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
        {markers.map(({ candidateIndex, tagIndex, bounds, isKept }) => (
          <View
            key={candidateIndex}
            style={[
              styles.box,
              bounds,
              { borderColor: getTagColor(tagIndex) },
              !isKept && styles.dashed,
            ]}
          />
        ))}
        {markers.map(({ candidateIndex, tagIndex, label }, index) => (
          <NumberTag
            key={candidateIndex}
            index={tagIndex}
            label={label}
            style={[styles.tag, { left: tags[index].left, top: tags[index].top }]}
          />
        ))}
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
    box: {
      position: 'absolute',
      borderWidth: OUTLINE_WIDTH,
      borderRadius: radii.thumbnail,
      borderTopLeftRadius: 0,
    },
    dashed: { borderStyle: 'dashed' },
    tag: { position: 'absolute', borderBottomLeftRadius: 0 },
  });
