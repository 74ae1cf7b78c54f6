import React from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ChipRow } from '../../../components/ChipRow';
import { PressableScale } from '../../../components/PressableScale';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import type { Snap } from '../../../types/records';
import { formatSnapTime } from '../../../utils/dateFormats';
import { describeMediaKind } from '../../../utils/snapMedia';
import { useTheme } from '../../../utils/theme';
import { SnapThumbnail } from './SnapThumbnail';

interface DaySnapRowProps {
  snaps: Snap[];
  onOpen: (snap: Snap) => void;
}

export const DaySnapRow: React.FC<DaySnapRowProps> = ({ snaps, onOpen }) => {
  const { radii, spacing } = useTheme();
  const thumbnailStyle = useIsWindowShort() ? styles.shortThumbnail : styles.thumbnail;
  return (
    <ChipRow label="Snaps" parentPadding={spacing.xl}>
      {snaps.map((snap) => (
        <PressableScale
          key={snap.id}
          aria-label={`Open snap, ${describeMediaKind(snap)}, ${formatSnapTime(snap)}`}
          onPress={() => onOpen(snap)}
        >
          <SnapThumbnail snap={snap} style={[thumbnailStyle, { borderRadius: radii.tile }]}>
            <Badge
              tone="overlay"
              icon={snap.mediaType === 'video' ? 'play' : undefined}
              label={formatSnapTime(snap)}
              style={styles.time}
            />
          </SnapThumbnail>
        </PressableScale>
      ))}
    </ChipRow>
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 156, height: 208 },
  shortThumbnail: { width: 114, height: 152 },
  time: { position: 'absolute', left: 6, bottom: 6 },
});
