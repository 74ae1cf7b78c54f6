import React from 'react';
import { AppText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { ERROR_MESSAGES } from '../../../constants/errorMessages';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFileUri } from '../../../hooks/useRecords';
import { isEntryRetryable, type BatchEntry } from '../../../utils/addItem/batchEntries';
import { describeEntry } from './BatchPhotoCard';

interface BatchFailureSheetProps {
  entry: BatchEntry;
  onRetry: (entryId: string) => void;
  onDelete: (entryId: string) => void;
  onClose: () => void;
}

/** Why a photo of the batch failed, and what can be done with it. */
export const BatchFailureSheet: React.FC<BatchFailureSheetProps> = ({
  entry,
  onRetry,
  onDelete,
  onClose,
}) => {
  const navigation = useAppNavigation();
  const getFileUri = useFileUri();
  const { id, photoPath } = entry;
  const errorCode = entry.errorCode ?? 'unknown';

  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const addWithoutAi = (path: string): void =>
    navigation.navigate('AddWithoutAi', { photoUris: [getFileUri(path)], batchEntryId: id });

  return (
    <Sheet isVisible label={describeEntry(entry)} hasTitleBar onClose={onClose}>
      <AppText color="textSecondary">{`${ERROR_MESSAGES[errorCode]} This photo cost nothing.`}</AppText>
      <ListGroup color="background">
        {isEntryRetryable(entry) && (
          <ListRow
            icon="refresh"
            title="Try again"
            hasChevron={false}
            onPress={closeAndRun(() => onRetry(id))}
          />
        )}
        {photoPath && errorCode !== 'unsupportedImage' && (
          <ListRow
            icon="create-outline"
            title="Add without AI"
            onPress={closeAndRun(() => addWithoutAi(photoPath))}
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
