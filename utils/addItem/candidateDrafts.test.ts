import { buildItem } from '../../tests/support/app/builders';
import { SKIRT, TEE } from '../../tests/support/app/fakeCutoutServer';
import {
  createDrafts,
  createDraftsForItem,
  findDressHalves,
  listSelections,
  listSelectionsForItem,
  mergeDrafts,
  splitDraft,
  updateDraft,
} from './candidateDrafts';

const SHOE = { ...TEE, name: 'White shoe', category: 'shoes', colour: 'White' } as const;

describe('merging', () => {
  it('makes a dress of a top and a bottom', () => {
    const drafts = createDrafts([TEE, SKIRT]);

    expect(listSelections(mergeDrafts(drafts, drafts[1], drafts[0]))).toEqual([
      { candidateIndexes: [0, 1], name: 'Red dress', category: 'dress', colour: 'Red' },
    ]);
  });

  it('gives any other pair the details of the target', () => {
    const drafts = createDrafts([TEE, SHOE]);

    expect(listSelections(mergeDrafts(drafts, drafts[1], drafts[0]))).toEqual([
      { candidateIndexes: [0, 1], name: 'White shoe', category: 'shoes', colour: 'White' },
    ]);
  });

  it('is undone to the edited drafts, also after two merges', () => {
    const drafts = updateDraft(createDrafts([TEE, SKIRT, SHOE]), 1, { name: 'Party skirt' });
    const twoDrafts = mergeDrafts(drafts, drafts[0], drafts[1]);
    const oneDraft = mergeDrafts(twoDrafts, twoDrafts[1], twoDrafts[0]);

    expect(splitDraft(oneDraft, oneDraft[0], [TEE, SKIRT, SHOE])).toEqual(drafts);
  });

  it('does not keep a doubtful part once it is undone', () => {
    const candidates = [TEE, { ...SKIRT, doubt: 'sliver' as const }];
    const drafts = createDrafts(candidates);
    const mergedDrafts = mergeDrafts(drafts, drafts[0], drafts[1]);

    const parts = splitDraft(mergedDrafts, mergedDrafts[0], candidates);

    expect(parts.map(({ isKept }) => isKept)).toEqual([true, false]);
  });

  it.each([
    ['touches a bottom of its colour', { ...SKIRT, colour: 'Navy' }, true],
    ['touches a bottom of another colour', SKIRT, false],
    ['lies apart', { ...SKIRT, colour: 'Navy', box: { ...SKIRT.box, y: 0.5 } }, false],
  ])('is suggested or not when a top %s', (_, bottom, isSuggested) => {
    const candidates = [TEE, bottom];

    expect(findDressHalves(createDrafts(candidates), candidates) !== null).toBe(isSuggested);
  });
});

describe('selections', () => {
  it('have a default name in place of a blank one', () => {
    const drafts = updateDraft(createDrafts([TEE]), 0, { name: '  ' });

    expect(listSelections(drafts)).toMatchObject([{ name: 'Navy top' }]);
  });

  it('prefer the candidate of the item’s category to a larger one', () => {
    const item = buildItem({ category: 'top' });

    expect(listSelectionsForItem(createDraftsForItem([SKIRT, TEE], item), item)).toMatchObject([
      { candidateIndexes: [1] },
    ]);
  });

  it('combine every ticked part of an item', () => {
    expect(listSelectionsForItem(createDrafts([TEE, SKIRT]), buildItem())).toMatchObject([
      { candidateIndexes: [0, 1] },
    ]);
  });
});
