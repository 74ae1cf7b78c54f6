import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../common/aiJobs';
import { buildItem } from '../../tests/support/app/builders';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import { CUTOUT_APPEARANCE, installCutoutServer } from '../../tests/support/app/fakeCutoutServer';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { settleCutoutJob } from '../aiJobs/settleCutoutJob';
import { startAiJob } from '../aiJobs/startAiJob';
import { createItemStore } from '../recordStores';
import { addPhotoItem, replaceItemPhoto } from './itemPhotos';

const details = { name: 'Tee', category: 'top', colour: null } as const;
const hiddenPattern = { kind: 'stripes' as const, colors: ['#000000'] };
const pngFile = expect.stringMatching(/\.png$/);
const webpFile = expect.stringMatching(/\.webp$/);
const jpegFile = expect.stringMatching(/\.jpg$/);

async function addPngPhoto(device: TestDevice, alpha: number) {
  const background = { r: 255, g: 0, b: 0, alpha };
  const png = sharp({ create: { width: 1, height: 1, channels: 4, background } }).png();
  const uri = 'file:///cache/picked.png';
  device.disk.externalFiles.set(uri, new Uint8Array(await png.toBuffer()));
  return uri;
}

describe('a picked PNG', () => {
  it('keeps its alpha as an item, and counts as cut out', async () => {
    const device = createTestDevice();

    await addPhotoItem(
      device.startSession(),
      { id: 'tee', uri: await addPngPhoto(device, 0.5) },
      details,
    );

    expect(device.listRecords('items')).toMatchObject([
      { imagePath: webpFile, thumbnailPath: webpFile, isCutOut: true },
    ]);
  });

  it('is an ordinary photo when its alpha channel is opaque', async () => {
    const device = createTestDevice();

    await addPhotoItem(
      device.startSession(),
      { id: 'tee', uri: await addPngPhoto(device, 1) },
      details,
    );

    expect(device.listRecords('items')).toMatchObject([{ imagePath: jpegFile, isCutOut: false }]);
  });

  it('is uploaded as a PNG, and shrunk until the server accepts its size', async () => {
    const device = createTestDevice();
    const { fileStore, imageProcessor } = device.services;
    installCutoutServer(device);
    jest.spyOn(fileStore, 'getByteCount').mockResolvedValueOnce(MAX_PHOTO_BYTES + 1);
    const photoUri = await addPngPhoto(device, 0.5);

    await startAiJob(device.startSession(), { context: { kind: 'cutout' }, photoUri });

    expect(imageProcessor.resizeImage.mock.lastCall?.[1]).toEqual({
      maxSizePx: 1228,
      format: 'png',
    });
    expect(device.listRecords('aiJobs')).toMatchObject([{ photoPath: pngFile }]);
  });
});

describe('replacing an item’s photo', () => {
  const item = buildItem({ notes: 'Cold wash', price: 20, hiddenPattern });

  it('changes nothing but the images', async () => {
    const device = createTestDevice({ items: [item] });

    await replaceItemPhoto(device.startSession(), item.id, addFakePhoto(device.disk).uri);

    expect(device.listRecords('items')).toEqual([
      { ...item, imagePath: jpegFile, thumbnailPath: jpegFile, isCutOut: false },
    ]);
    expect([...device.disk.files.keys()]).toEqual([jpegFile, jpegFile]);
  });

  it('keeps the old images when the disk is full', async () => {
    const device = createTestDevice({ items: [item] });
    device.disk.isFull = true;

    const replacing = replaceItemPhoto(
      device.startSession(),
      item.id,
      addFakePhoto(device.disk).uri,
    );

    await expect(replacing).rejects.toMatchObject({ code: 'diskFull' });
    expect([...device.disk.files.keys()]).toEqual([pngFile, pngFile]);
  });
});

describe('removing an item’s background', () => {
  const item = buildItem({
    name: 'Weekend',
    colour: 'Navy',
    isCutOut: false,
    appearance: null,
    notes: 'Cold wash',
  });
  const selections = [{ ...details, candidateIndexes: [0] }];

  async function detectItem() {
    jest.useFakeTimers();
    const device = createTestDevice({ items: [item] });
    const server = installCutoutServer(device);
    const session = device.startSession();
    const jobId = await startAiJob(session, {
      context: { kind: 'cutout', itemId: item.id },
      photoUri: addFakePhoto(device.disk, 'tee').uri,
    });
    await jest.runAllTimersAsync();
    return { device, server, session, jobId };
  }

  it('gives the same item its cut-out and appearance', async () => {
    const { device, session, jobId } = await detectItem();

    await settleCutoutJob(session, jobId, selections);

    expect(device.listRecords('items')).toEqual([
      {
        ...item,
        imagePath: `items/${jobId}-0.webp`,
        thumbnailPath: `items/${jobId}-0-thumbnail.webp`,
        sourcePhotoPath: jpegFile,
        cutoutSource: { box: expect.any(Object), rotationDegrees: 0 },
        isCutOut: true,
        appearance: CUTOUT_APPEARANCE,
      },
    ]);
  });

  it('keeps a pixel look that was edited meanwhile', async () => {
    const { device, session, jobId } = await detectItem();
    const look = {
      appearance: { silhouette: 'hoodie', baseColor: '#ffffff' } as const,
      hiddenPattern,
    };
    await session.getStore(createItemStore).updateRecord(item.id, look);

    await settleCutoutJob(session, jobId, selections);

    expect(device.listRecords('items')).toMatchObject([{ isCutOut: true, ...look }]);
  });

  it('is refunded when the photo is replaced before the decision', async () => {
    const { device, server, session } = await detectItem();

    await replaceItemPhoto(session, item.id, addFakePhoto(device.disk).uri);
    await jest.runAllTimersAsync();

    expect(device.listRecords('aiJobs')).toEqual([]);
    expect(server.getBalance()).toBe(100);
  });

  it('saves the paid cut-out as a new item when the item was deleted', async () => {
    const { device, session, jobId } = await detectItem();
    await session.getStore(createItemStore).deleteRecord(item.id);

    await settleCutoutJob(session, jobId, selections);

    expect(device.listRecords('items')).toMatchObject([{ id: `${jobId}-0`, isCutOut: true }]);
  });
});
