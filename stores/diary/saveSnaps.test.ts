import sharp from 'sharp';
import { AppError } from '../../common/errors';
import { buildItem, buildOutfit, encodeBase64 } from '../../tests/support/app/builders';
import { createTestPhone, type TestPhone } from '../../tests/support/app/createTestPhone';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { runInTimeZone } from '../../tests/support/app/runInTimeZone';
import { formatFullDate } from '../../utils/diary/diaryFormats';
import { describeMediaKind } from '../../utils/diary/snapMedia';
import { createWornOutfit, NO_WORN_OUTFIT } from '../../utils/diary/wornOutfits';
import { createItemStore, createOutfitStore, createSnapStore } from '../recordStores';
import { saveCaptureSnap, saveFilmSnap, saveOutfitSnap } from './saveSnaps';

const draft = { id: 'snap-1', date: '2027-04-28', ...NO_WORN_OUTFIT };
const item = buildItem();
const outfit = buildOutfit({ itemIds: [item.id] });

function createPhotoCapture(phone: TestPhone) {
  return { mediaType: 'photo' as const, ...addFakePhoto(phone.disk) };
}

async function createPngCapture(phone: TestPhone, alpha: number) {
  const background = { r: 255, g: 0, b: 0, alpha };
  const png = await sharp({ create: { width: 1, height: 1, channels: 4, background } })
    .png()
    .toBuffer();
  const uri = 'file:///cache/picked.png';
  phone.disk.externalFiles.set(uri, new Uint8Array(png));
  phone.services.imageProcessor.resizeImage.mockImplementation(async (_uri, { format }) => ({
    ...addFakePhoto(phone.disk, png),
    mimeType: `image/${format}`,
  }));
  return { ...createPhotoCapture(phone), uri, mimeType: 'image/png' };
}

function listSnapFiles(phone: TestPhone) {
  return [...phone.disk.files.keys()].flatMap((path) => path.split('/snaps/')[1] ?? []);
}

describe('saveCaptureSnap', () => {
  it('re-encodes a photo as a JPEG of at most 2,048 px', async () => {
    const phone = createTestPhone();
    const capture = createPhotoCapture(phone);

    await saveCaptureSnap(phone.startSession(), draft, capture);

    expect(phone.services.imageProcessor.resizeImage).toHaveBeenCalledWith(capture.uri, {
      maxSizePx: 2048,
      format: 'jpeg',
    });
    expect(listSnapFiles(phone)).toEqual(['snap-1.jpg', 'snap-1-thumbnail.jpg']);
  });

  it.each([
    [0.5, 'png'],
    [1, 'jpg'],
  ])('stores a PNG of alpha %d as a .%s photo', async (alpha, extension) => {
    const phone = createTestPhone();
    const capture = await createPngCapture(phone, alpha);

    await saveCaptureSnap(phone.startSession(), { ...draft, ...createWornOutfit(outfit) }, capture);

    expect(listSnapFiles(phone)).toEqual([`snap-1.${extension}`, `snap-1-thumbnail.${extension}`]);
    expect(phone.listRecords('snaps').map(describeMediaKind)).toEqual(['Photo']);
  });

  it('stores an iPhone video as .mov, with its duration and a thumbnail', async () => {
    const phone = createTestPhone();
    const { uri } = addFakePhoto(phone.disk, 'video');
    const video = { uri, durationMs: 4200, mimeType: 'video/quicktime' };

    await saveCaptureSnap(phone.startSession(), draft, { mediaType: 'video', ...video });

    expect(phone.listRecords('snaps')).toMatchObject([{ mediaType: 'video', durationMs: 4200 }]);
    expect(listSnapFiles(phone)).toEqual(['snap-1.mov', 'snap-1-thumbnail.jpg']);
  });

  it('leaves no file or record when the disk fills after the photo is copied', async () => {
    const phone = createTestPhone();
    const { fileStore } = phone.services;
    jest
      .spyOn(fileStore, 'copyFile')
      .mockImplementationOnce((_uri, path) => fileStore.writeText(path, 'photo'))
      .mockRejectedValueOnce(new AppError('diskFull', 'No space for the thumbnail'));

    const saving = saveCaptureSnap(phone.startSession(), draft, createPhotoCapture(phone));

    await expect(saving).rejects.toMatchObject({ code: 'diskFull' });
    expect(phone.listRecords('snaps')).toEqual([]);
    expect(listSnapFiles(phone)).toEqual([]);
  });
});

describe('saveFilmSnap', () => {
  it('keeps one snap and its sharing state when it is repeated', async () => {
    const phone = createTestPhone();
    const session = phone.startSession();
    const sharingState = { visibility: 'friends', remoteKey: 'key', likeCount: 2 } as const;
    await saveFilmSnap(session, draft, encodeBase64('render'));
    await session.getStore(createSnapStore).updateRecord(draft.id, sharingState);

    await saveFilmSnap(session, draft, encodeBase64('render'));

    expect(phone.listRecords('snaps')).toMatchObject([sharingState]);
  });
});

describe('saveOutfitSnap', () => {
  it('records a private snap with the outfit and its items', async () => {
    const phone = createTestPhone({ outfits: [outfit] });

    await saveOutfitSnap(phone.startSession(), outfit);

    expect(phone.listRecords('snaps')).toMatchObject([
      { visibility: 'private', outfitId: 'outfit-1', itemIds: ['item-1'] },
    ]);
    expect(phone.listRecords('snaps').map(describeMediaKind)).toEqual(['Outfit']);
  });

  it('records an outfit once a day', async () => {
    const session = createTestPhone({ outfits: [outfit] }).startSession();
    jest.useFakeTimers({ now: new Date(2027, 3, 28, 9) });
    const { snapId } = await saveOutfitSnap(session, outfit);

    expect(await saveOutfitSnap(session, outfit)).toEqual({ snapId, isNew: false });
  });

  it('leaves the snap and its files intact when the outfit and item are deleted', async () => {
    const phone = createTestPhone({ items: [item], outfits: [outfit] });
    const session = phone.startSession();
    const { snapId } = await saveOutfitSnap(session, outfit);

    await session.getStore(createOutfitStore).deleteRecord(outfit.id);
    await session.getStore(createItemStore).deleteRecord(item.id);

    expect(phone.listRecords('snaps')).toMatchObject([
      { outfitName: 'Gallery day', itemIds: ['item-1'] },
    ]);
    expect(listSnapFiles(phone)).toEqual([`${snapId}.png`, `${snapId}-thumbnail.png`]);
  });

  it.each([
    ['America/Los_Angeles', '2027-04-28T23:30:00-07:00', 'Asia/Tokyo'],
    ['Asia/Tokyo', '2027-04-28T00:30:00+09:00', 'America/Los_Angeles'],
  ])('keeps the date of a snap from %s at %s in %s', async (timeZone, time, laterTimeZone) => {
    const phone = createTestPhone({ outfits: [outfit] });
    jest.useFakeTimers({ now: new Date(time) });
    await runInTimeZone(timeZone, () => saveOutfitSnap(phone.startSession(), outfit));

    const displayedDate = await runInTimeZone(laterTimeZone, async () => {
      const [snap] = await phone.startSession().getStore(createSnapStore).readRecords();
      return formatFullDate(snap.date);
    });

    expect(displayedDate).toBe('Wednesday 28 April 2027');
  });
});
