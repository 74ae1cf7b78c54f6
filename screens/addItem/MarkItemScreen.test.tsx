import { screen } from '@testing-library/react-native';
import { addCandidateCallable, startAiJobCallable } from '../../common/callables/aiJobs';
import { listItemNames, openAddItem, pickPhotos } from '../../tests/support/app/addItemSteps';
import {
  buildFailureSnapshot,
  buildItem,
  buildResultSnapshot,
} from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { CUTOUT_APPEARANCE, SKIRT, TEE } from '../../tests/support/app/fakeCutoutServer';
import { launchApp, pressControl } from '../../tests/support/app/renderApp';

async function cutOutWholePhoto(buttonName: string) {
  await pressControl('Use the whole photo');
  await pressControl(buttonName);
}

it('cuts out the box that is marked in a rejected photo', async () => {
  const { device, server } = await pickPhotos(['teapot']);

  await cutOutWholePhoto('Cut out this item, 10 tokens');
  await pressControl('Keep 1 item, 10 tokens');

  await screen.findByText('1 item added');
  expect(device.services.functions.listRequests(startAiJobCallable).at(-1)?.input).toMatchObject({
    box: { x: 0, y: 0, width: 1, height: 1 },
  });
  expect(server.getBalance()).toBe(90);
});

it('keeps the photo when the rejection arrives after the progress was shown', async () => {
  const { device } = await openAddItem(['teapot']);
  let sendReply = () => {};
  device.services.functions.setHandler(startAiJobCallable, async () => {
    await new Promise<void>((resolve) => (sendReply = resolve));
    return buildFailureSnapshot('noClothingFound');
  });
  await pressControl(/Pick photos/);
  await screen.findByText('Sending your photo');

  sendReply();
  await pressControl('Use the whole photo');

  expect(device.listRecords('aiJobs')).toMatchObject([{ phase: 'failed' }]);
});

it('takes a rejected photo out of the batch once it is marked', async () => {
  const { device } = await pickPhotos(['tee', 'teapot']);
  await pressControl(/^Photo 2: No clothing/);
  await pressControl('Show us where it is');

  await cutOutWholePhoto('Cut out this item, 10 tokens');

  await screen.findByRole('button', { name: 'Mark a piece we missed' });
  expect(device.listRecords('aiJobs').map(({ phase }) => phase)).toEqual([
    'awaitingSelection',
    'awaitingSelection',
  ]);
});

it('adds a missed piece and keeps the earlier choices', async () => {
  const { device } = await pickPhotos(['tee']);
  await pressControl('Keep Navy tee', 'checkbox');
  await pressControl('Mark a piece we missed');

  await cutOutWholePhoto('Cut out this item');
  await pressControl('Keep 1 item, 10 tokens');

  await screen.findByText('1 item added');
  expect(listItemNames(device)).toEqual(['Red skirt']);
});

it('adds a missed piece to a photo of a batch', async () => {
  await pickPhotos(['tee', 'teapot']);
  await pressControl(/^Edit Navy tee/);
  await pressControl('Mark a piece we missed');

  await cutOutWholePhoto('Cut out this item');

  expect(await screen.findByRole('button', { name: 'Keep 2 items, 20 tokens' })).toBeOnTheScreen();
});

it('ticks a marked piece of an item whose background is removed', async () => {
  const device = createTestDevice({
    items: [buildItem({ isCutOut: false, imagePath: 'items/item-1.jpg' })],
  });
  device.services.functions.setHandler(startAiJobCallable, () =>
    buildResultSnapshot({ kind: 'candidates', candidates: [TEE] }),
  );
  device.services.functions.setHandler(addCandidateCallable, () =>
    buildResultSnapshot({ kind: 'candidates', candidates: [TEE, SKIRT] }),
  );
  await launchApp(device);
  await pressControl(/^Yellow tee/);
  await pressControl(/^Remove background/);
  await pressControl('Mark a piece we missed');

  await cutOutWholePhoto('Cut out this item');

  expect(await screen.findByRole('checkbox', { name: 'Keep Red skirt' })).toBeChecked();
});

it('starts a doubtful candidate unticked and says why', async () => {
  await pickPhotos(['hiddenSkirt']);

  expect(await screen.findByText('Mostly hidden in this photo')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Keep Red skirt' })).not.toBeChecked();
});

it('shows the closet item that a candidate resembles', async () => {
  const item = buildItem({ name: 'Old navy tee', appearance: CUTOUT_APPEARANCE });

  await pickPhotos(['hiddenSkirt'], { items: [item] });

  expect(await screen.findByText('You may already have this: Old navy tee')).toBeOnTheScreen();
});
