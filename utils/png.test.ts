import { builtinModules } from 'node:module';
import sharp from 'sharp';
import { decodePng, encodePng } from './png';

const RED = [255, 0, 0, 255];
const TRANSLUCENT_BLUE = [0, 0, 255, 100];
const IMAGE = { width: 2, height: 1, data: Uint8Array.from([...RED, ...TRANSLUCENT_BLUE]) };

function openImage() {
  return sharp(Buffer.from(IMAGE.data), { raw: { width: 2, height: 1, channels: 4 } });
}

it('encodes a PNG that another decoder reads unchanged', async () => {
  const pixels = await sharp(Buffer.from(encodePng(IMAGE)))
    .raw()
    .toBuffer();

  expect([...pixels]).toEqual([...RED, ...TRANSLUCENT_BLUE]);
});

it.each([
  ['8-bit', () => openImage()],
  ['16-bit', () => openImage().toColourspace('rgb16')],
])('decodes an %s RGBA PNG', async (_, open) => {
  const png = await open().png().toBuffer();

  expect([...decodePng(png).data]).toEqual([...RED, ...TRANSLUCENT_BLUE]);
});

it('decodes a PNG without an alpha channel as opaque', async () => {
  const png = await openImage().removeAlpha().png().toBuffer();

  expect([...decodePng(png).data]).toEqual([...RED, 0, 0, 255, 255]);
});

it('decodes a PNG that is a view of a larger buffer', () => {
  const bytes = Uint8Array.from([1, 2, 3, ...encodePng(IMAGE)]);

  expect(decodePng(bytes.subarray(3))).toEqual(IMAGE);
});

it('loads and runs without the globals and Node modules that Hermes lacks', () => {
  const globalNames = ['Buffer', 'TextDecoder', 'WebAssembly', 'document', 'window'];
  const descriptors = globalNames.map((name) => Object.getOwnPropertyDescriptor(globalThis, name));
  for (const name of builtinModules) {
    jest.doMock(name, () => {
      throw new Error(`Node module ${name} was imported`);
    });
  }
  for (const name of globalNames) Reflect.deleteProperty(globalThis, name);
  const remainingNames = globalNames.filter((name) => name in globalThis);

  let decodedImage;
  try {
    jest.isolateModules(() => {
      const png = jest.requireActual<typeof import('./png')>('./png');
      decodedImage = png.decodePng(png.encodePng(IMAGE));
    });
  } finally {
    for (const name of builtinModules) jest.dontMock(name);
    descriptors.forEach((descriptor, index) => {
      if (descriptor) Object.defineProperty(globalThis, globalNames[index], descriptor);
    });
  }

  expect(remainingNames).toEqual([]);
  expect(decodedImage).toEqual(IMAGE);
});
