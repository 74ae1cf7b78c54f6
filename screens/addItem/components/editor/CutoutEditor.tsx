import React, { useReducer, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Header } from '../../../../components/Header';
import { IconButton } from '../../../../components/IconButton';
import { Screen } from '../../../../components/Screen';
import { Skeleton } from '../../../../components/Skeleton';
import { useEditorScene } from '../../../../hooks/addItem/useEditorScene';
import { useSaveCutoutEdit } from '../../../../hooks/addItem/useSaveCutoutEdit';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard';
import type { Item } from '../../../../types/records';
import {
  hasChanges,
  INITIAL_HISTORY,
  reduceEditHistory,
} from '../../../../utils/addItem/editor/editHistory';
import { DiscardChangesSheet } from '../../../components/DiscardChangesSheet';
import { ScrollableState } from '../../../components/ScrollableState';
import { CutoutCanvas } from './CutoutCanvas';
import { CutoutTools, type CutoutTool } from './CutoutTools';

const TITLE = 'Edit cut-out';
const DEFAULT_BRUSH_SIZE = 24;

interface CutoutEditorProps {
  /** Later changes are ignored, because the edit refers to this item's image. */
  initialItem: Item;
}

export const CutoutEditor: React.FC<CutoutEditorProps> = ({ initialItem }) => {
  const navigation = useAppNavigation();
  const [item] = useState(initialItem);
  const { scene, hasFailed } = useEditorScene(item);
  const [{ edit, undoStack, redoStack }, dispatch] = useReducer(reduceEditHistory, INITIAL_HISTORY);
  const [tool, setTool] = useState<CutoutTool>('erase');
  const [brushSize, setBrushSize] = useState(DEFAULT_BRUSH_SIZE);
  const pictureRef = useRef<View>(null);
  const guard = useLeaveGuard(hasChanges(edit));
  const closeEditor = (): void => navigation.goBack();
  const save = useSaveCutoutEdit(item, pictureRef, () => {
    guard.allowLeave();
    if (navigation.isFocused()) closeEditor();
  });

  if (hasFailed) {
    return (
      <Screen isPadded={false} header={<Header title={TITLE} onClose={closeEditor} />}>
        <ScrollableState
          illustration="state-failed"
          title="This picture won’t open"
          message="Check that your phone has free space, or replace the photo."
        >
          <Button label="Go back" variant="secondary" onPress={closeEditor} />
        </ScrollableState>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header title={TITLE} onClose={closeEditor}>
          <IconButton
            icon="arrow-undo-outline"
            label="Undo"
            isDisabled={undoStack.length === 0 || save.isRunning}
            onPress={() => dispatch({ type: 'undo' })}
          />
          <IconButton
            icon="arrow-redo-outline"
            label="Redo"
            isDisabled={redoStack.length === 0 || save.isRunning}
            onPress={() => dispatch({ type: 'redo' })}
          />
        </Header>
      }
      footer={
        <Button
          label="Done"
          isBusy={save.isRunning}
          isDisabled={!scene}
          onPress={() =>
            scene && hasChanges(edit) ? save.runAction(scene.area, edit) : closeEditor()
          }
        />
      }
    >
      <View style={[styles.editor, save.isRunning && styles.locked]}>
        {scene ? (
          <CutoutCanvas
            scene={scene}
            edit={edit}
            brushMode={tool === 'erase' || tool === 'restore' ? tool : null}
            brushSize={brushSize}
            pictureRef={pictureRef}
            dispatch={dispatch}
          />
        ) : (
          <Skeleton radius="card" style={styles.editor} />
        )}
        <CutoutTools
          edit={edit}
          tool={tool}
          brushSize={brushSize}
          onToolChange={setTool}
          onBrushSizeChange={setBrushSize}
          dispatch={dispatch}
        />
      </View>
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  editor: { flex: 1, gap: 12 },
  locked: { pointerEvents: 'none' },
});
