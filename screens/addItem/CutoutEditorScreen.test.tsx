import { act, fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { AppError } from '../../common/errors';
import { addFakeCapture } from '../../tests/support/app/buildEditedCutout';
import { buildItem } from '../../tests/support/app/builders';
import { installCutoutServer } from '../../tests/support/app/fakeCutoutServer';
import { pressControl, renderApp } from '../../tests/support/app/renderApp';

const ITEM = buildItem({ isCutOut: false, imagePath: 'items/item-1.jpg' });

const STROKE = [
  { x: 20, y: 300 },
  { x: 150, y: 300 },
  { x: 280, y: 300 },
];

async function openEditorAndErase(panEvents: object[] = STROKE) {
  const device = await renderApp({ items: [ITEM] });
  device.services.imageProcessor.captureView.mockResolvedValue(addFakeCapture(device, 0.5));
  await pressControl(/^Yellow tee/);
  await pressControl(/^Cut out by hand/);
  fireEvent(await screen.findByRole('img', { name: 'Cut-out canvas' }), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  // The detector attaches its new handlers in a microtask.
  await act(async () => undefined);
  await act(async () => fireGestureHandler(getByGestureTestId('cutout-pan'), panEvents));
  return device;
}

it('asks before closing with a stroke', async () => {
  await openEditorAndErase();

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the edit after a failed save, and saves it at the next try', async () => {
  const device = await openEditorAndErase();
  device.services.imageProcessor.cropImage.mockRejectedValueOnce(
    new AppError('diskFull', 'cropImage failed'),
  );
  await pressControl('Done');
  await screen.findByText(/space|full/);

  await pressControl('Done');

  await screen.findByRole('button', { name: /^Edit cut-out/ });
  expect(device.listRecords('items')).toMatchObject([{ id: ITEM.id, isCutOut: true }]);
});

it.each([
  ['the system cancels', [...STROKE, { state: State.CANCELLED }]],
  ['two fingers begin together', STROKE.map((event) => ({ ...event, numberOfPointers: 2 }))],
])('paints nothing for a gesture that %s', async (_, panEvents) => {
  await openEditorAndErase(panEvents);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('draws to the edges of an image whose size is a fraction of a point', async () => {
  const pixelRatio = jest.spyOn(PixelRatio, 'get').mockReturnValue(3.5);

  await openEditorAndErase();

  // The image is 1152 x 1536 px, or 329.1 x 438.9 points.
  expect(screen.getByTestId('cutout-picture')).toHaveStyle({ width: 330, height: 439 });
  pixelRatio.mockRestore();
});

it('removes the background from the unedited photo of an item that was cut out by hand', async () => {
  const device = await openEditorAndErase();
  installCutoutServer(device);
  const photoPath = [...device.disk.files.keys()].find((path) => path.endsWith(ITEM.imagePath))!;
  const photo = Buffer.from(device.disk.files.get(photoPath)!).toString('base64');
  await pressControl('Done');

  await pressControl(/^Remove background/);

  await screen.findByText('No clothing found');
  expect(device.services.functions.listRequests(startAiJobCallable)).toMatchObject([
    { input: { photo } },
  ]);
});
