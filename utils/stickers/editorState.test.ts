import { INITIAL_EDITOR_STATE, reduceEditorState, type EditorAction } from './editorState';

function addSticker(id: string): EditorAction {
  return {
    type: 'add',
    sticker: { id, label: id, art: { kind: 'file', uri: `${id}.png` }, aspectRatio: 1 },
  };
}

function applyActions(...actions: EditorAction[]) {
  return actions.reduce(reduceEditorState, INITIAL_EDITOR_STATE);
}

it('selects a new sticker and places it beside the previous one', () => {
  const state = applyActions(addSticker('a'), addSticker('b'));

  expect(state).toMatchObject({
    selectedId: 'b',
    placements: [
      { x: 0.5, y: 0.5 },
      { x: 0.28, y: 0.3 },
    ],
  });
});

it('brings a sticker to the front', () => {
  const state = applyActions(addSticker('a'), addSticker('b'), { type: 'bringToFront', id: 'a' });

  expect(state.placements.map(({ id }) => id)).toEqual(['b', 'a']);
});

it('keeps the centre of a sticker on the photo', () => {
  const transform = { x: 7, y: -7 };

  const state = applyActions(addSticker('a'), { type: 'transform', id: 'a', transform });

  expect(state.placements[0]).toMatchObject({ x: 0.96, y: 0.04 });
});

it.each([
  [0, 0.12],
  [9, 1.6],
])('limits the size %d to %d', (size, expectedSize) => {
  const state = applyActions(addSticker('a'), { type: 'transform', id: 'a', transform: { size } });

  expect(state.placements[0].size).toBe(expectedSize);
});

it('undoes one edit at a time', () => {
  const state = applyActions(
    addSticker('a'),
    { type: 'flip', id: 'a' },
    { type: 'remove', id: 'a' },
    { type: 'undo' },
  );

  expect(state.placements).toMatchObject([{ id: 'a', isFlipped: true }]);
});

it('adds no undo step for an edit that changes nothing', () => {
  const state = applyActions(addSticker('a'), { type: 'bringToFront', id: 'a' }, { type: 'undo' });

  expect(state.placements).toEqual([]);
});
