import { INITIAL_HISTORY, reduceEditHistory, type CutoutEditAction } from './editHistory';

const applyActions = (...actions: CutoutEditAction[]) =>
  actions.reduce(reduceEditHistory, INITIAL_HISTORY);
const TURN_LEFT = { type: 'rotate', degrees: -90 } as const;

it('undoes a slide of the brightness in one step', () => {
  const { edit } = applyActions(
    TURN_LEFT,
    { type: 'brighten', brightness: 1.1 },
    { type: 'brighten', brightness: 1.2 },
    { type: 'undo' },
  );

  expect(edit).toMatchObject({ brightness: 1, rotationDegrees: 270 });
});

it('undoes a reset', () => {
  expect(applyActions(TURN_LEFT, { type: 'reset' }, { type: 'undo' }).edit.rotationDegrees).toBe(
    270,
  );
});

it('redoes an undone step', () => {
  expect(applyActions(TURN_LEFT, { type: 'undo' }, { type: 'redo' }).edit.rotationDegrees).toBe(
    270,
  );
});

it('has nothing to redo after a new step', () => {
  expect(applyActions(TURN_LEFT, { type: 'undo' }, TURN_LEFT).redoStack).toEqual([]);
});
