import type { RotationDegrees } from '../../../common/aiJobs';
import { addRotation } from './cutoutGeometry';
import type { Stroke } from './strokes';

export interface CutoutEdit {
  strokes: Stroke[];
  rotationDegrees: RotationDegrees;
  /** A factor of the red, green and blue values. */
  brightness: number;
}

export interface EditHistory {
  edit: CutoutEdit;
  undoStack: CutoutEdit[];
  redoStack: CutoutEdit[];
  lastActionType?: CutoutEditAction['type'];
}

export type CutoutEditAction =
  | { type: 'paint'; stroke: Stroke }
  | { type: 'rotate'; degrees: 90 | -90 }
  | { type: 'brighten'; brightness: number }
  | { type: 'reset' | 'undo' | 'redo' };

const EMPTY_EDIT: CutoutEdit = { strokes: [], rotationDegrees: 0, brightness: 1 };
export const INITIAL_HISTORY: EditHistory = { edit: EMPTY_EDIT, undoStack: [], redoStack: [] };

export function hasChanges({ strokes, rotationDegrees, brightness }: CutoutEdit): boolean {
  return strokes.length > 0 || rotationDegrees !== 0 || brightness !== 1;
}

function applyAction(history: EditHistory, action: CutoutEditAction): EditHistory {
  const { edit, undoStack, redoStack, lastActionType } = history;
  const addStep = (changes: Partial<CutoutEdit>): EditHistory => ({
    edit: { ...edit, ...changes },
    undoStack: [...undoStack, edit],
    redoStack: [],
  });

  switch (action.type) {
    case 'paint':
      return addStep({ strokes: [...edit.strokes, action.stroke] });
    case 'rotate':
      return addStep({ rotationDegrees: addRotation(edit.rotationDegrees, action.degrees) });
    case 'brighten': {
      // The values that the slider reports in a row are one undo step.
      const nextHistory = addStep({ brightness: action.brightness });
      return lastActionType === 'brighten' ? { ...nextHistory, undoStack } : nextHistory;
    }
    case 'reset':
      return addStep(EMPTY_EDIT);
    case 'undo':
      if (undoStack.length === 0) return history;
      return {
        edit: undoStack[undoStack.length - 1],
        undoStack: undoStack.slice(0, -1),
        redoStack: [edit, ...redoStack],
      };
    case 'redo':
      if (redoStack.length === 0) return history;
      return { edit: redoStack[0], undoStack: [...undoStack, edit], redoStack: redoStack.slice(1) };
  }
}

export function reduceEditHistory(history: EditHistory, action: CutoutEditAction): EditHistory {
  if (action.type === 'brighten' && action.brightness === history.edit.brightness) return history;
  return { ...applyAction(history, action), lastActionType: action.type };
}
