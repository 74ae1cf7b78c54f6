import sharp from 'sharp';
import { AppError } from '../../common/errors';
import { buildItem, buildOutfit } from '../../tests/support/app/builders';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { runInTimeZone } from '../../tests/support/app/runInTimeZone';
import { formatFullDate } from '../../utils/dateFormats';
import { createWornOutfit, NO_WORN_OUTFIT } from '../../utils/diary/wornOutfits';
import { describeMediaKind } from '../../utils/snapMedia';
import { createItemStore, createOutfitStore, createSnapStore } from '../recordStores';
import { saveCaptureSnap, saveFilmSnap, saveOutfitSnap } from './saveSnaps';

const draft = { id: 'snap-1', date: '2027-04-28', ...NO_WORN_OUTFIT };
const item = buildItem();
const outfit = buildOutfit({ itemIds: [item.id] });

function createPhotoCapture(device: TestDevice) {
  return { mediaType: 'photo' as const, ...addFakePhoto(device.disk) };
}

async function createPngCapture(device: TestDevice, alpha: number) {
  const background = { r: 255, g: 0, b: 0, alpha };
  const png = await sharp({ create: { width: 1, height: 1, channels: 4, background } })
    .png()
    .toBuffer();
  const uri = 'file:///cache/picked.png';
  device.disk.externalFiles.set(uri, new Uint8Array(png));
  device.services.imageProcessor.resizeImage.mockImplementation(async (_uri, { format }) => ({
    ...addFakePhoto(device.disk, png),
    mimeType: `image/${format}`,
  }));
  return { ...createPhotoCapture(device), uri, mimeType: 'image/png' };
}

function listSnapFiles(device: TestDevice) {
  return [...device.disk.files.keys()].flatMap((path) => path.split('/snaps/')[1] ?? []);
}

describe('saveCaptureSnap', () => {
  it('re-encodes a photo as a JPEG of at most 2,048 px', async () => {
    const device = createTestDevice();
    const capture = createPhotoCapture(device);

    await saveCaptureSnap(device.startSession(), draft, capture);

    expect(device.services.imageProcessor.resizeImage).toHaveBeenCalledWith(capture.uri, {
      maxSizePx: 2048,
      format: 'jpeg',
    });
    expect(listSnapFiles(device)).toEqual(['snap-1.jpg', 'snap-1-thumbnail.jpg']);
  });

  it.each([
    [0.5, 'png'],
    [1, 'jpg'],
  ])('stores a PNG of alpha %d as a .%s photo', async (alpha, extension) => {
    const device = createTestDevice();
    const capture = await createPngCapture(device, alpha);

    await saveCaptureSnap(
      device.startSession(),
      { ...draft, ...createWornOutfit(outfit) },
      capture,
    );

    expect(listSnapFiles(device)).toEqual([`snap-1.${extension}`, `snap-1-thumbnail.${extension}`]);
    expect(device.listRecords('snaps').map(describeMediaKind)).toEqual(['Photo']);
  });

  it('stores an iPhone video as .mov, with its duration and a thumbnail', async () => {
    const device = createTestDevice();
    const { uri } = addFakePhoto(device.disk, 'video');
    const video = { uri, durationMs: 4200, mimeType: 'video/quicktime' };

    await saveCaptureSnap(device.startSession(), draft, { mediaType: 'video', ...video });

    expect(device.listRecords('snaps')).toMatchObject([{ mediaType: 'video', durationMs: 4200 }]);
    expect(listSnapFiles(device)).toEqual(['snap-1.mov', 'snap-1-thumbnail.jpg']);
  });

  it('leaves no file or record when the disk fills after the photo is copied', async () => {
    const device = createTestDevice();
    const { fileStore } = device.services;
    jest
      .spyOn(fileStore, 'copyFile')
      .mockImplementationOnce((_uri, path) => fileStore.writeText(path, 'photo'))
      .mockRejectedValueOnce(new AppError('diskFull', 'No space for the thumbnail'));

    const saving = saveCaptureSnap(device.startSession(), draft, createPhotoCapture(device));

    await expect(saving).rejects.toMatchObject({ code: 'diskFull' });
    expect(device.listRecords('snaps')).toEqual([]);
    expect(listSnapFiles(device)).toEqual([]);
  });
});

describe('saveFilmSnap', () => {
  it('keeps one snap and its sharing state when it is repeated', async () => {
    const device = createTestDevice();
    const session = device.startSession();
    const sharingState = { visibility: 'friends', remoteKey: 'key', likeCount: 2 } as const;
    await saveFilmSnap(session, draft, () => Buffer.from('render'));
    await session.getStore(createSnapStore).updateRecord(draft.id, sharingState);

    await saveFilmSnap(session, draft, () => Buffer.from('render'));

    expect(device.listRecords('snaps')).toMatchObject([sharingState]);
  });
});

describe('saveOutfitSnap', () => {
  it('records a private snap with the outfit and its items', async () => {
    const device = createTestDevice({ outfits: [outfit] });

    await saveOutfitSnap(device.startSession(), outfit);

    expect(device.listRecords('snaps')).toMatchObject([
      { visibility: 'private', outfitId: 'outfit-1', itemIds: ['item-1'] },
    ]);
    expect(device.listRecords('snaps').map(describeMediaKind)).toEqual(['Outfit']);
  });

  it('records an outfit once a day', async () => {
    const session = createTestDevice({ outfits: [outfit] }).startSession();
    jest.useFakeTimers({ now: new Date(2027, 3, 28, 9) });
    const { snapId } = await saveOutfitSnap(session, outfit);

    expect(await saveOutfitSnap(session, outfit)).toEqual({ snapId, isNew: false });
  });

  it('leaves the snap and its files intact when the outfit and item are deleted', async () => {
    const device = createTestDevice({ items: [item], outfits: [outfit] });
    const session = device.startSession();
    const { snapId } = await saveOutfitSnap(session, outfit);

    await session.getStore(createOutfitStore).deleteRecord(outfit.id);
    await session.getStore(createItemStore).deleteRecord(item.id);

    expect(device.listRecords('snaps')).toMatchObject([
      { outfitName: 'Gallery day', itemIds: ['item-1'] },
    ]);
    expect(listSnapFiles(device)).toEqual([`${snapId}.png`, `${snapId}-thumbnail.png`]);
  });

  it.each([
    ['America/Los_Angeles', '2027-04-28T23:30:00-07:00', 'Asia/Tokyo'],
    ['Asia/Tokyo', '2027-04-28T00:30:00+09:00', 'America/Los_Angeles'],
  ])('keeps the date of a snap from %s at %s in %s', async (timeZone, time, laterTimeZone) => {
    const device = createTestDevice({ outfits: [outfit] });
    jest.useFakeTimers({ now: new Date(time) });
    await runInTimeZone(timeZone, () => saveOutfitSnap(device.startSession(), outfit));

    const displayedDate = await runInTimeZone(laterTimeZone, async () => {
      const [snap] = await device.startSession().getStore(createSnapStore).readRecords();
      return formatFullDate(snap.date);
    });

    expect(displayedDate).toBe('Wednesday 28 April 2027');
  });
});
