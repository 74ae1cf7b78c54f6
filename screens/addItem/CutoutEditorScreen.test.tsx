import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AppError } from '../../common/errors';
import { addFakeCapture } from '../../tests/support/app/buildEditedCutout';
import { buildItem } from '../../tests/support/app/builders';
import { pressControl, renderApp } from '../../tests/support/app/renderApp';

const ITEM = buildItem({ isCutOut: false });

async function openEditorAndErase() {
  const device = await renderApp({ items: [ITEM] });
  device.services.imageProcessor.captureView.mockResolvedValue(addFakeCapture(device, 0.5));
  await pressControl(/^Yellow tee/);
  await pressControl(/^Cut out by hand/);
  fireEvent(await screen.findByRole('img', { name: 'Cut-out canvas' }), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  // The detector attaches its new handlers in a microtask.
  await act(async () => undefined);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('cutout-pan'), [
      { x: 20, y: 300 },
      { x: 150, y: 300 },
      { x: 280, y: 300 },
    ]),
  );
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
