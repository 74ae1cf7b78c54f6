import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Box } from '../../../common/aiJobs';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { Screen } from '../../../components/Screen';
import { useMarkedCutout } from '../../../hooks/addItem/useMarkedCutout';
import { useFileUri } from '../../../hooks/useRecords';
import type { AiJobRecord } from '../../../types/aiJobRecords';
import { BoxMarker } from './BoxMarker';

interface MarkItemViewProps {
  job: AiJobRecord;
  header: React.ReactNode;
  /** Shown above the main button. */
  otherActions?: React.ReactNode;
  allowLeave?: () => void;
  /** Shown above the photo. */
  children: React.ReactNode;
}

/** The job's photo, on which the user marks the item to cut out. */
export const MarkItemView: React.FC<MarkItemViewProps> = ({
  job,
  header,
  otherActions,
  allowLeave,
  children,
}) => {
  const getFileUri = useFileUri();
  const [box, setBox] = useState<Box | null>(null);
  const cutout = useMarkedCutout(job, allowLeave);
  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <>
          {cutout.errorMessage && <InlineMessage message={cutout.errorMessage} />}
          {otherActions}
          <Button
            variant="ai"
            icon="sparkles"
            label="Cut out this item"
            tokenCost={job.phase === 'failed' ? TOKENS_PER_IMAGE : undefined}
            isBusy={cutout.isRunning}
            isDisabled={!box}
            onPress={() => box && cutout.runAction(box)}
          />
        </>
      }
    >
      {children}
      <BoxMarker
        photoUri={job.photoPath && getFileUri(job.photoPath)}
        aspectRatio={job.photoAspectRatio ?? 1}
        box={box}
        onChange={setBox}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: 12 } });
