import React, { useState } from 'react';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useSaveExtras } from '../../../hooks/diary/useTripActions';
import type { Trip } from '../../../types/plannerRecords';
import { MAX_NAME_LENGTH } from '../../../types/records';
import { ItemPickerGrid } from './ItemPickerGrid';

interface ExtrasSheetProps {
  isVisible: boolean;
  trip: Trip;
  onClose: () => void;
}

/** What was typed or ticked but not added is still there when the sheet opens again. */
export const ExtrasSheet: React.FC<ExtrasSheetProps> = ({ isVisible, trip, onClose }) => {
  const [text, setText] = useState('');
  const [chosenItemIds, setChosenItemIds] = useState<string[] | null>(null);
  const itemIds = chosenItemIds ?? trip.extraItemIds;
  const save = useSaveExtras(trip.id, () => {
    setText('');
    setChosenItemIds(null);
    onClose();
  });
  const handleSubmit = (): void => save.runAction(itemIds, text);

  return (
    <Sheet
      hasTitleBar
      layout="list"
      label="Add extras"
      isVisible={isVisible}
      onClose={() => {
        save.clearError();
        onClose();
      }}
      footer={
        <>
          {save.errorMessage && <InlineMessage message={save.errorMessage} />}
          <Button
            label="Add to list"
            isDisabled={text.trim() === '' && chosenItemIds === null}
            isBusy={save.isRunning}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <TextField
        isLabelHidden
        label="Something that isn’t in your closet"
        icon="create-outline"
        placeholder="Passport, charger, socks…"
        value={text}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <ItemPickerGrid selectedItemIds={itemIds} onChange={setChosenItemIds} />
    </Sheet>
  );
};
