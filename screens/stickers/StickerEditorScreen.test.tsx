import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildSnap, buildSticker } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { openSnapOfDay } from '../../tests/support/app/diarySteps';
import { enterText, launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';

const HIDDEN = { includeHiddenElements: true };

const PLACED_STICKER_NAME = /^Avatar sticker 1, /;

/** Opens a photo on a canvas of 300 × 400 points, with a sticker of 135 × 135 in its middle. */
async function openEditor(device = createTestDevice({ stickers: [buildSticker()] })) {
  await launchApp(device);
  await pressControl('Stickers', 'radio');
  await pressControl(/Decorate a photo/);
  await pressControl('Pick from Photos');
  fireEvent(await screen.findByTestId('fitted-area'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  await pressControl('Add Avatar sticker 1');
  return device;
}

function listPlacedStickerNames() {
  return screen
    .queryAllByRole('img', { name: PLACED_STICKER_NAME })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

function findPlacedSticker(description: string) {
  return screen.findByRole('img', { name: `Avatar sticker 1, ${description}` });
}

async function performGesture(testId: string, events: Record<string, number>[]) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

async function displayExportImages() {
  const exportView = await screen.findByTestId('export-view', HIDDEN);
  for (const image of within(exportView).getAllByTestId('canvas-image', HIDDEN)) {
    fireEvent(image, 'display');
  }
}

afterEach(() => jest.useRealTimers());

it('undoes a drag in one step', async () => {
  await openEditor();

  await performGesture('sticker-pan', [
    { x: 150, y: 200, translationX: 0, translationY: 0 },
    { translationX: 0, translationY: 0 },
    { translationX: 30, translationY: -40 },
    { translationX: 60, translationY: -80 },
  ]);
  await findPlacedSticker('70% across, 30% down, size 45%, turned 0°');

  await pressControl('Undo');

  expect(await findPlacedSticker('50% across, 50% down, size 45%, turned 0°')).toBeOnTheScreen();
});

it('pinches and rotates the selected sticker', async () => {
  await openEditor();

  await performGesture('sticker-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);
  await performGesture('sticker-rotation', [
    { rotation: 0 },
    { rotation: 0 },
    { rotation: Math.PI / 2 },
  ]);

  expect(await findPlacedSticker('50% across, 50% down, size 90%, turned 90°')).toBeOnTheScreen();
});

it('moves, scales and rotates through screen-reader actions', async () => {
  await openEditor();

  for (const actionName of ['Move left', 'Make smaller', 'Turn right']) {
    const sticker = screen.getByRole('img', { name: PLACED_STICKER_NAME });
    fireEvent(sticker, 'accessibilityAction', { nativeEvent: { actionName } });
  }

  expect(await findPlacedSticker('40% across, 50% down, size 36%, turned 15°')).toBeOnTheScreen();
});

it('flips the selected sticker', async () => {
  await openEditor();

  await pressControl('Flip');

  expect(listPlacedStickerNames()).toEqual([expect.stringMatching(/flipped$/)]);
});

it('brings the selected sticker to the front', async () => {
  await openEditor();
  await pressControl('Add Avatar sticker 1');
  const [backName, frontName] = listPlacedStickerNames();
  fireEvent(screen.getByRole('img', { name: backName }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  await pressControl('Bring to front');

  expect(listPlacedStickerNames()).toEqual([frontName, backName]);
});

it('removes the selected sticker', async () => {
  await openEditor();

  await pressControl('Remove sticker');

  expect(listPlacedStickerNames()).toEqual([]);
});

it('asks before it closes with changes', async () => {
  await openEditor();

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(await screen.findByRole('img', { name: PLACED_STICKER_NAME })).toBeOnTheScreen();
});

it('exports at the size of the photo once every image is displayed', async () => {
  const { services } = await openEditor();

  await pressControl('Save photo');
  await screen.findByTestId('export-view', HIDDEN);
  expect(services.imageProcessor.captureView).not.toHaveBeenCalled();
  await displayExportImages();

  await waitFor(() => expect(services.gallery.saveImage).toHaveBeenCalledTimes(1));
  expect(services.imageProcessor.captureView.mock.calls[0][1]).toEqual({
    widthPx: 1200,
    heightPx: 1600,
    format: 'jpeg',
  });
});

it('shares the picture without access to the gallery', async () => {
  const device = createTestDevice({ stickers: [buildSticker()] });
  device.services.permissions.statuses.galleryWrite = 'denied';
  const { sharing } = (await openEditor(device)).services;

  await pressControl('Share');
  await displayExportImages();

  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith(expect.any(String), 'image/jpeg'),
  );
});

it('adds the avatar in an expression, without a saved sticker', async () => {
  const device = await openEditor();

  await pressControl('Add Pixel me: Wink');

  expect(await screen.findByRole('img', { name: /^Pixel me: Wink, / })).toBeOnTheScreen();
  expect(device.listRecords('stickers')).toHaveLength(1);
});

it('adds the typed words in a speech bubble', async () => {
  await openEditor();
  await pressControl('Words', 'radio');

  await pressControl('Add Speech bubble');
  await enterText('Your words', ' Hello ');
  await pressControl('Add to photo');

  expect(await screen.findByRole('img', { name: /^Hello, / })).toBeOnTheScreen();
});

it('disables saving and links to Settings when the permission is refused', async () => {
  const device = createTestDevice({ stickers: [buildSticker()] });
  const { permissions, gallery } = device.services;
  permissions.statuses.galleryWrite = 'undetermined';
  permissions.requestPermission.mockResolvedValue('denied');
  await openEditor(device);

  await pressControl('Save photo');
  await pressControl('Settings');

  expect(screen.getByRole('button', { name: 'Save photo' })).toBeDisabled();
  expect(permissions.requestPermission).toHaveBeenCalledWith('galleryWrite');
  expect(permissions.openSettings).toHaveBeenCalled();
  expect(gallery.saveImage).not.toHaveBeenCalled();
});

it('opens one of the user’s snaps at up to 2,048 px', async () => {
  const { services } = await renderApp({ stickers: [buildSticker()], snaps: [buildSnap()] });
  await pressControl('Stickers', 'radio');

  await pressControl(/Decorate a photo/);
  await pressControl('Use one of my snaps');
  await pressControl('Snap from Sunday 10 January 2027');

  await screen.findByRole('button', { name: 'Save photo' });
  expect(services.imageProcessor.resizeImage).toHaveBeenCalledWith(
    'file:///documents/users/mia/snaps/snap-1.jpg',
    { maxSizePx: 2048, format: 'jpeg' },
  );
});

it('starts with the snap whose screen opened it', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 20, 12) });
  const { services } = await renderApp({ snaps: [buildSnap()] });
  await pressControl('My Page', 'tab');
  await openSnapOfDay('Sunday 10 January 2027, 1 snap');

  await pressControl('Add stickers');

  await screen.findByRole('button', { name: 'Save photo' });
  expect(services.imageProcessor.resizeImage.mock.calls[0][0]).toMatch(/snap-1\.jpg$/);
});
