import React, { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { AiJobResultOf } from '../../../common/aiJobs';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { Theme } from '../../../constants/theme';
import { useGarmentCorrections } from '../../../hooks/dressUp/useGarmentCorrections';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { AiJobRecord, CorrectedGarment } from '../../../types/aiJobRecords';
import { describeGarment } from '../../../utils/dressUp/garmentLabels';
import { useThemedStyles } from '../../../utils/theme';
import { GarmentCorrectionSheet } from './GarmentCorrectionSheet';

interface GarmentCorrectionsProps {
  job: AiJobRecord;
  /** As the server sent it, without corrections. */
  result: AiJobResultOf<'dressUp'>;
  photoUri: string;
}

/** The garments that were read from a photo. Each can be corrected, removed or put back. */
export const GarmentCorrections: React.FC<GarmentCorrectionsProps> = ({
  job,
  result,
  photoUri,
}) => {
  const styles = useThemedStyles(createStyles);
  const { garments, saveGarment } = useGarmentCorrections(job, result);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  const save = useAsyncAction(async (index: number, garment: CorrectedGarment) => {
    if (garment !== garments[index]) await saveGarment(index, garment);
    setOpenIndex(null);
  });

  const renderChip = (garment: CorrectedGarment, index: number): React.ReactNode =>
    garment.isRemoved ? (
      <Chip
        key={index}
        role="button"
        icon="arrow-undo"
        label={`Put back ${describeGarment(garment).toLowerCase()}`}
        onPress={() => save.runAction(index, { ...garment, isRemoved: false })}
      />
    ) : (
      <Chip
        key={index}
        role="button"
        illustration={CATEGORY_DETAILS[garment.category].illustration}
        label={describeGarment(garment)}
        onPress={() => setOpenIndex(index)}
      />
    );

  return (
    <View style={styles.row}>
      <AppImage source={{ uri: photoUri }} label="Your photo" style={styles.photo} />
      <View style={styles.details}>
        <AppText variant="footnote" color="textSecondary">
          Not quite right? Tap a piece to fix it for free.
        </AppText>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {garments.map(renderChip)}
        </ScrollView>
      </View>
      {openIndex !== null && (
        <GarmentCorrectionSheet
          figure={result.spriteConfig}
          garments={garments}
          index={openIndex}
          photoUri={photoUri}
          onFinish={(garment) => save.runAction(openIndex, garment)}
        />
      )}
    </View>
  );
};

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    photo: { width: 48, height: 64, borderRadius: radii.thumbnail },
    details: { flex: 1 },
    chips: { gap: 6 },
  });
