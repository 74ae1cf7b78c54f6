import { screen, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { createGarment } from '../../common/sprite/testing/spriteFixtures';
import { buildResultSnapshot, encodeBase64, SPRITE_CONFIG } from '../../tests/support/app/builders';
import { openDressUp } from '../../tests/support/app/dressUpSteps';
import { pressControl } from '../../tests/support/app/renderApp';
import { stubTransparentPick } from '../../tests/support/app/stubTransparentPick';

async function generateFromPhoto() {
  const device = await openDressUp();
  const garments = [createGarment('skirt'), createGarment('handbag')];
  const startJob = jest.fn(() =>
    buildResultSnapshot({
      kind: 'dressUp',
      render: encodeBase64('render'),
      spriteConfig: { ...SPRITE_CONFIG, garments },
    }),
  );
  device.services.functions.setHandler(startAiJobCallable, startJob);
  await stubTransparentPick(device);
  await pressControl('From photo', 'radio');
  await pressControl('Pick one');
  await screen.findByRole('button', { name: 'Pick another photo' });
  await pressControl('Generate, 10 tokens');
  return { device, startJob };
}

it('saves a corrected and a removed garment without another job', async () => {
  const { device, startJob } = await generateFromPhoto();

  await pressControl('Red skirt');
  await pressControl('Jeans', 'radio');
  await pressControl('Done');
  await screen.findByRole('button', { name: 'Red jeans' });
  await pressControl('Red handbag');
  await pressControl('Remove');
  await screen.findByRole('button', { name: 'Put back red handbag' });
  await pressControl('Save');

  await waitFor(() => expect(device.listRecords('aiJobs')).toEqual([]));
  expect(device.listRecords('outfits')[0].spriteConfig?.garments).toEqual([createGarment('jeans')]);
  expect(startJob).toHaveBeenCalledTimes(1);
});

it('puts a removed garment back', async () => {
  await generateFromPhoto();
  await pressControl('Red handbag');
  await pressControl('Remove');

  await pressControl('Put back red handbag');

  expect(await screen.findByRole('button', { name: 'Red handbag' })).toBeOnTheScreen();
});
