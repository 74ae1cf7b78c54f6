import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  drawGarment,
  STRIPED_TEE_DETECTION,
} from '../../../../tests/support/aiService/defaultReplies';
import {
  AI_SERVICE_FAILURES,
  UNUSABLE_EDIT_REPLIES,
} from '../../../../tests/support/aiService/failures';
import {
  createCompletionReply,
  createErrorReply,
  createImageReply,
} from '../../../../tests/support/aiService/replies';
import {
  readDemoPhoto,
  startRemoteProvider,
} from '../../../../tests/support/aiService/startRemoteProvider';

const SIGNAL = new AbortController().signal;
const POLL_OPTIONS = { timeout: 60_000 };
const TWO_GARMENTS = { garments: [STRIPED_TEE_DETECTION, STRIPED_TEE_DETECTION] };

/** Stored 400x300 with EXIF data; 300x400 when upright. */
function createPhoto() {
  return sharp({ create: { width: 400, height: 300, channels: 3, background: 'tan' } })
    .withMetadata({ orientation: 6, exif: { IFD0: { Artist: 'Mia' } } })
    .jpeg()
    .toBuffer();
}

async function readSize(image: Buffer) {
  const { width, height } = await sharp(image).metadata();
  return [width, height];
}

async function readCornerAndCenterAlpha(image: Buffer) {
  const { data, info } = await sharp(image)
    .extractChannel(3)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [data[data.length - 1], data[(info.height >> 1) * info.width + (info.width >> 1)]];
}

describe('extractGarments', () => {
  it('returns each detected garment with its name, box and appearance', async () => {
    const { backend } = await startRemoteProvider();

    const garments = await backend.extractGarments(await createPhoto(), SIGNAL);

    expect(garments).toEqual([
      {
        name: 'Navy striped tee',
        colour: 'Navy',
        category: 'top',
        box: { x: 0.125, y: 0.25, width: 0.75, height: 0.5 },
        rotationDegrees: 0,
        appearance: {
          silhouette: 'tee',
          sleeveLength: 'short',
          hemLength: 'hip',
          baseColor: '#f7f7f5',
          pattern: { kind: 'stripes', colors: ['#26325c'], texture: 'stripes' },
        },
        image: expect.any(Buffer),
      },
    ]);
  });

  it("returns a transparent cut-out with the box's aspect ratio", async () => {
    const { backend } = await startRemoteProvider();

    const [{ image }] = await backend.extractGarments(await createPhoto(), SIGNAL);

    expect(await readSize(image)).toEqual([1024, 910]);
    expect(await readCornerAndCenterAlpha(image)).toEqual([0, 255]);
  });

  it("sends the upright photo to the chat model and only the garment's crop to the image model", async () => {
    const { backend, server } = await startRemoteProvider();

    await backend.extractGarments(await createPhoto(), SIGNAL);

    const sentImages = server.requests.flatMap(({ images }) => images);
    expect(await Promise.all(sentImages.map(readSize))).toEqual([
      [300, 400],
      [247, 222],
    ]);
  });

  it('clips a box that exceeds the photo by a rounding error', async () => {
    const { backend, server } = await startRemoteProvider();
    const box = { x: -0.01, y: 0.5, width: 1.02, height: 0.51 };
    const garments = [{ ...STRIPED_TEE_DETECTION, box }];
    server.enqueueReplies('chat/completions', createCompletionReply({ garments }));

    const [garment] = await backend.extractGarments(await createPhoto(), SIGNAL);

    expect(garment.box).toEqual({ x: 0, y: 0.5, width: 1, height: 0.5 });
  });

  it.each([
    ['ignores', async () => createImageReply(await drawGarment(false))],
    ['rejects', async () => createErrorReply(400, { param: 'background' })],
  ])('removes the background itself when the service %s transparency', async (_, createReply) => {
    const { backend, server } = await startRemoteProvider();
    server.enqueueReplies('images/edits', await createReply());

    const [{ image }] = await backend.extractGarments(await createPhoto(), SIGNAL);

    expect(await readCornerAndCenterAlpha(image)).toEqual([0, 255]);
  });

  it('repeats a request after 408, 429 and 5xx', async () => {
    const { backend, server } = await startRemoteProvider();
    server.enqueueReplies('chat/completions', createErrorReply(408));
    server.enqueueReplies('images/edits', createErrorReply(429), createErrorReply(502));

    const garments = await backend.extractGarments(await createPhoto(), SIGNAL);

    expect(garments).toHaveLength(1);
    expect(server.requests).toHaveLength(5);
  });

  it('aborts its parallel edits at the deadline', async () => {
    const { backend, server } = await startRemoteProvider();
    server.enqueueReplies('chat/completions', createCompletionReply(TWO_GARMENTS));
    server.enqueueReplies('images/edits', 'stall', 'stall');
    const deadline = new AbortController();

    const extraction = backend.extractGarments(await createPhoto(), deadline.signal);
    await expect.poll(server.countStalledRequests, POLL_OPTIONS).toBe(2);
    deadline.abort();

    await expect(extraction).rejects.toMatchObject({ code: 'aiTimeout' });
    await expect.poll(server.countStalledRequests, POLL_OPTIONS).toBe(0);
  });

  it('stops waiting for Retry-After at the deadline', async () => {
    const { backend, server } = await startRemoteProvider();
    const rateLimitReply = { ...createErrorReply(429), headers: { 'retry-after': '80' } };
    server.enqueueReplies('chat/completions', rateLimitReply);
    const deadline = new AbortController();

    const extraction = backend.extractGarments(await createPhoto(), deadline.signal);
    await expect.poll(() => server.requests.length, POLL_OPTIONS).toBe(1);
    deadline.abort();

    await expect(extraction).rejects.toMatchObject({ code: 'aiTimeout' });
    expect(server.requests).toHaveLength(1);
  });

  it('runs at most three edits at once', async () => {
    const { backend, server } = await startRemoteProvider();
    const garments = Array(5).fill(STRIPED_TEE_DETECTION);
    server.enqueueReplies('chat/completions', createCompletionReply({ garments }));
    server.enqueueReplies('images/edits', ...Array(5).fill('stall'));
    const deadline = new AbortController();

    const extraction = backend.extractGarments(await createPhoto(), deadline.signal);
    await expect.poll(server.countStalledRequests, POLL_OPTIONS).toBe(3);
    deadline.abort();
    await extraction.catch(() => undefined);

    expect(server.requests).toHaveLength(1 + 3);
  });

  it.each(UNUSABLE_EDIT_REPLIES)('cuts out locally after $name', async ({ createReply }) => {
    const { backend, server } = await startRemoteProvider();
    const garments = [{ ...STRIPED_TEE_DETECTION, box: { x: 0, y: 0, width: 1, height: 1 } }];
    server.enqueueReplies('chat/completions', createCompletionReply({ garments }));
    server.enqueueReplies('images/edits', await createReply());

    const [garment] = await backend.extractGarments(await readDemoPhoto('one-garment.jpg'), SIGNAL);

    expect(garment.name).toBe('Navy striped tee');
    expect(await readCornerAndCenterAlpha(garment.image)).toEqual([0, 255]);
  });

  it('cuts out locally when an edit exceeds its timeout', async () => {
    const { backend, server } = await startRemoteProvider();
    const garments = [{ ...STRIPED_TEE_DETECTION, box: { x: 0, y: 0, width: 1, height: 1 } }];
    server.enqueueReplies('chat/completions', createCompletionReply({ garments }));
    server.enqueueReplies('images/edits', 'stall');
    const editTimeout = new AbortController();
    const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(editTimeout.signal);
    onTestFinished(() => timeoutSpy.mockRestore());

    const extraction = backend.extractGarments(await readDemoPhoto('one-garment.jpg'), SIGNAL);
    await expect.poll(server.countStalledRequests, POLL_OPTIONS).toBe(1);
    editTimeout.abort(new DOMException('The edit timed out', 'TimeoutError'));

    const [garment] = await extraction;
    expect(await readCornerAndCenterAlpha(garment.image)).toEqual([0, 255]);
  });

  it.each(AI_SERVICE_FAILURES)('rejects $name with $expectedCode', async (failure) => {
    const { aiProvider, server } = await startRemoteProvider();
    await failure.applyTo(server);

    await expect(aiProvider.cutout(await createPhoto(), SIGNAL)).rejects.toMatchObject({
      code: failure.expectedCode,
    });
  });
});

describe('extractMarkedGarment', () => {
  it('names and cuts out the marked box, and sends nothing else of the photo', async () => {
    const { backend, server } = await startRemoteProvider();
    const box = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 };

    const garment = await backend.extractMarkedGarment(await createPhoto(), box, SIGNAL);

    expect(garment).toMatchObject({ name: 'Navy striped tee', category: 'top', box });
    const images = server.requests.flatMap((request) => request.images);
    expect(await Promise.all(images.map(readSize))).toEqual([
      [166, 116],
      [166, 116],
    ]);
  });
});
