import { addFakeCapture, buildEditedCutout } from '../../tests/support/app/buildEditedCutout';
import { buildItem } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { OWN_SOURCE } from '../../utils/addItem/editor/cutoutGeometry';
import { replaceItemPhoto } from './itemPhotos';
import { saveCutoutEdit } from './saveCutoutEdit';

const PLAIN_ITEM = buildItem({ isCutOut: false, notes: 'Cold wash' });

it('trims an erased photo, and keeps the unedited photo', async () => {
  const device = createTestDevice({ items: [PLAIN_ITEM] });

  await saveCutoutEdit(device.startSession(), buildEditedCutout(device, PLAIN_ITEM));

  expect(device.services.imageProcessor.cropImage.mock.lastCall?.[1]).toEqual({
    x: 0,
    y: 0,
    width: 1200,
    height: 800,
  });
  expect(device.listRecords('items')).toMatchObject([
    {
      id: 'item-1',
      notes: 'Cold wash',
      isCutOut: true,
      uneditedImage: { imagePath: 'items/item-1.png', isCutOut: false },
      cutoutSource: { box: { x: 0, y: 0, width: 1, height: 0.5 }, rotationDegrees: 0 },
    },
  ]);
  expect([...device.disk.files.keys()]).toContainEqual(expect.stringMatching(/item-1\.png$/));
});

it('leaves a photo that was only turned a plain photo', async () => {
  const device = createTestDevice({ items: [PLAIN_ITEM] });

  await saveCutoutEdit(device.startSession(), {
    ...buildEditedCutout(device, PLAIN_ITEM),
    edit: { strokes: [], rotationDegrees: 90, brightness: 1 },
  });

  expect(device.listRecords('items')).toMatchObject([
    { isCutOut: false, imagePath: expect.stringMatching(/\.jpg$/) },
  ]);
});

it('keeps the photo and the first image of a format 1 cut-out through two edits', async () => {
  const device = createTestDevice({ items: [buildItem({ sourcePhotoPath: 'items/source.jpg' })] });
  const session = device.startSession();

  await saveCutoutEdit(session, buildEditedCutout(device, device.listRecords('items')[0]));
  await saveCutoutEdit(session, buildEditedCutout(device, device.listRecords('items')[0]));

  expect(device.listRecords('items')).toMatchObject([
    { sourcePhotoPath: 'items/source.jpg', uneditedImage: { imagePath: 'items/item-1.png' } },
  ]);
  expect([...device.disk.files.keys()]).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/source\.jpg$/),
      expect.stringMatching(/item-1\.png$/),
    ]),
  );
});

it('does not save an image that is erased completely', async () => {
  const device = createTestDevice({ items: [PLAIN_ITEM] });

  const outcome = await saveCutoutEdit(device.startSession(), {
    ...buildEditedCutout(device, PLAIN_ITEM),
    capture: addFakeCapture(device, 0),
  });

  expect(outcome).toBe('empty');
  expect(device.listRecords('items')).toEqual([PLAIN_ITEM]);
});

it('forgets the source when the photo is replaced', async () => {
  const item = buildItem({
    uneditedImage: { imagePath: 'items/first.jpg', isCutOut: false },
    cutoutSource: OWN_SOURCE,
  });
  const device = createTestDevice({ items: [item] });

  await replaceItemPhoto(device.startSession(), item.id, addFakePhoto(device.disk).uri);

  expect(device.listRecords('items')[0]).not.toHaveProperty('cutoutSource');
  expect(device.listRecords('items')[0]).not.toHaveProperty('uneditedImage');
});
