import type { EditorAction } from './editorState';
import type { Placement, PlacementTransform } from './placementGeometry';

const MOVE_STEP = 0.1;
const SCALE_STEP = 1.25;
const ROTATION_STEP = Math.PI / 12;

interface PlacementCommand {
  label: string;
  action: EditorAction;
}

/** The screen-reader actions that stand in for the gestures. */
export function listPlacementCommands({ id, x, y, size, rotation }: Placement): PlacementCommand[] {
  const createAction = (transform: Partial<PlacementTransform>): EditorAction => ({
    type: 'transform',
    id,
    transform,
  });
  return [
    { label: 'Move left', action: createAction({ x: x - MOVE_STEP }) },
    { label: 'Move right', action: createAction({ x: x + MOVE_STEP }) },
    { label: 'Move up', action: createAction({ y: y - MOVE_STEP }) },
    { label: 'Move down', action: createAction({ y: y + MOVE_STEP }) },
    { label: 'Make bigger', action: createAction({ size: size * SCALE_STEP }) },
    { label: 'Make smaller', action: createAction({ size: size / SCALE_STEP }) },
    { label: 'Turn left', action: createAction({ rotation: rotation - ROTATION_STEP }) },
    { label: 'Turn right', action: createAction({ rotation: rotation + ROTATION_STEP }) },
    { label: 'Flip', action: { type: 'flip', id } },
    { label: 'Bring to front', action: { type: 'bringToFront', id } },
    { label: 'Remove', action: { type: 'remove', id } },
  ];
}

/** Returns text such as "50% across, 50% down, size 45%, turned 0°". */
export function describePlacement({ x, y, size, rotation, isFlipped }: Placement): string {
  const formatPercentage = (fraction: number): string => `${Math.round(fraction * 100)}%`;
  const degrees = ((Math.round((rotation * 180) / Math.PI) % 360) + 360) % 360;
  return [
    `${formatPercentage(x)} across`,
    `${formatPercentage(y)} down`,
    `size ${formatPercentage(size)}`,
    `turned ${degrees}°`,
    ...(isFlipped ? ['flipped'] : []),
  ].join(', ');
}
