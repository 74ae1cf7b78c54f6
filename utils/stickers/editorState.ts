import { transformPlacement, type Placement, type PlacementTransform } from './placementGeometry';
import type { StickerArt } from './stickerArt';

const INITIAL_SIZES: Record<StickerArt['kind'], number> = {
  file: 0.45,
  label: 0.45,
  bubble: 0.45,
  decoration: 0.28,
  date: 0.28,
};
/** New stickers cycle through these centres, so that one does not hide the previous one. */
const INITIAL_CENTERS = [
  { x: 0.5, y: 0.5 },
  { x: 0.28, y: 0.3 },
  { x: 0.72, y: 0.7 },
  { x: 0.72, y: 0.3 },
  { x: 0.28, y: 0.7 },
];

export interface EditorState {
  /** From back to front. */
  placements: Placement[];
  selectedId: string | null;
  /** Earlier values of `placements`, oldest first. */
  undoStack: Placement[][];
}

export type EditorAction =
  | { type: 'add'; sticker: Pick<Placement, 'id' | 'label' | 'art' | 'aspectRatio'> }
  | { type: 'select'; id: string | null }
  | { type: 'transform'; id: string; transform: Partial<PlacementTransform> }
  | { type: 'flip' | 'bringToFront' | 'remove'; id: string }
  | { type: 'undo' };

export const INITIAL_EDITOR_STATE: EditorState = {
  placements: [],
  selectedId: null,
  undoStack: [],
};

function editPlacements(
  placements: Placement[],
  action: Exclude<EditorAction, { type: 'select' | 'undo' }>,
): Placement[] {
  if (action.type === 'add') {
    const center = INITIAL_CENTERS[placements.length % INITIAL_CENTERS.length];
    const transform = { ...center, size: INITIAL_SIZES[action.sticker.art.kind], rotation: 0 };
    return [...placements, { ...action.sticker, ...transform, isFlipped: false }];
  }
  const target = placements.find(({ id }) => id === action.id);
  if (!target) return placements;
  const others = placements.filter((placement) => placement !== target);
  const replaceTarget = (replacement: Placement): Placement[] =>
    placements.map((placement) => (placement === target ? replacement : placement));

  switch (action.type) {
    case 'transform':
      return replaceTarget(transformPlacement(target, action.transform));
    case 'flip':
      return replaceTarget({ ...target, isFlipped: !target.isFlipped });
    case 'bringToFront':
      return [...others, target];
    case 'remove':
      return others;
  }
}

/** An edit that changes nothing adds no undo step. */
export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const { placements, undoStack } = state;
  if (action.type === 'select') return { ...state, selectedId: action.id };
  if (action.type === 'undo') {
    return {
      ...state,
      placements: undoStack.at(-1) ?? placements,
      undoStack: undoStack.slice(0, -1),
    };
  }
  const editedPlacements = editPlacements(placements, action);
  if (JSON.stringify(editedPlacements) === JSON.stringify(placements)) return state;
  return {
    placements: editedPlacements,
    selectedId: action.type === 'add' ? action.sticker.id : action.id,
    undoStack: [...undoStack, placements],
  };
}
