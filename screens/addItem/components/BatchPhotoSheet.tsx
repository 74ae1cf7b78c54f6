import React from 'react';
import { AppText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { ERROR_MESSAGES } from '../../../constants/errorMessages';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { isEntryRetryable, type BatchEntry } from '../../../utils/addItem/batchEntries';
import { describeEntry } from './BatchPhotoCard';

interface BatchPhotoSheetProps {
  entry: BatchEntry;
  onRetry: (entryId: string) => void;
  onDelete: (entryId: string) => void;
  onClose: () => void;
}

/** Why a photo of the batch waits or failed, and what can be done with it. */
export const BatchPhotoSheet: React.FC<BatchPhotoSheetProps> = ({
  entry,
  onRetry,
  onDelete,
  onClose,
}) => {
  const navigation = useAppNavigation();
  const { id, status, photoPath, errorCode } = entry;
  const explanation =
    status === 'queued'
      ? 'This photo hasn’t been cut out yet, so it has cost nothing.'
      : `${ERROR_MESSAGES[errorCode ?? 'unknown']} This photo cost nothing.`;

  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const addWithoutAi = (): void =>
    navigation.navigate('AddWithoutAi', { photoIds: [id], isFromBatch: true });

  return (
    <Sheet isVisible label={describeEntry(entry)} hasTitleBar onClose={onClose}>
      <AppText color="textSecondary">{explanation}</AppText>
      <ListGroup color="background">
        {isEntryRetryable(entry) && (
          <ListRow
            icon="refresh"
            title="Try again"
            hasChevron={false}
            onPress={closeAndRun(() => onRetry(id))}
          />
        )}
        {errorCode === 'noClothingFound' && (
          <ListRow
            icon="scan-outline"
            title="Show us where it is"
            onPress={closeAndRun(() => navigation.navigate('MarkItem', { jobId: id }))}
          />
        )}
        {photoPath && errorCode !== 'unsupportedImage' && (
          <ListRow
            icon="create-outline"
            title="Add without AI"
            onPress={closeAndRun(addWithoutAi)}
          />
        )}
        <ListRow
          icon="trash-outline"
          title="Remove photo"
          isDestructive
          onPress={closeAndRun(() => onDelete(id))}
        />
      </ListGroup>
    </Sheet>
  );
};
