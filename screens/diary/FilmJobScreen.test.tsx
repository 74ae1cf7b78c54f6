import { screen, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { renderScene } from '../../common/scenes/renderScene';
import { getTimeOfDay } from '../../common/scenes/sceneConfig';
import { buildOutfit, buildSnap, SPRITE_CONFIG } from '../../tests/support/app/builders';
import type { TestDevice } from '../../tests/support/app/createTestDevice';
import { launchWithFilmServer, takeFilm, waitUntilSaved } from '../../tests/support/app/diarySteps';
import { launchApp, pressControl } from '../../tests/support/app/renderApp';
import { getTodayDate } from '../../utils/calendarDates';
import { decodePng } from '../../utils/png';

const DISK_FULL_MESSAGE = 'Your phone is out of space. Free some up and try again.';

const TEE = { category: 'top', appearance: { silhouette: 'tee', baseColor: '#c4283c' } } as const;

async function openFilmReview(...options: Parameters<typeof launchWithFilmServer>) {
  const device = await launchWithFilmServer(...options);
  await takeFilm();
  await screen.findByRole('heading', { name: 'Today’s film' });
  return device;
}

async function reopenAfterRestart(device: TestDevice) {
  screen.unmount();
  await launchApp(device);
  await pressControl('My Page', 'tab');
  await pressControl('View');
}

async function saveFilm(device: TestDevice) {
  await pressControl('Save snap');
  await waitUntilSaved();
  return device.listRecords('snaps').filter(({ mode }) => mode === 'aiFilm')[0];
}

describe('a film', () => {
  it('starts on Friends', async () => {
    await openFilmReview();

    expect(screen.getByRole('radio', { name: 'Friends' })).toBeChecked();
  });

  it('is saved for friends with only its render', async () => {
    const device = await openFilmReview();

    await pressControl('Save snap');

    await waitUntilSaved();
    const [snap] = device.listRecords('snaps');
    const mediaFiles = [...device.disk.files].filter(([path]) => !path.includes('/outfits/'));
    expect(snap).toMatchObject({ mode: 'aiFilm', visibility: 'friends' });
    expect(mediaFiles.map(([, bytes]) => Buffer.from(bytes).toString())).toEqual([
      'render',
      'render',
    ]);
  });

  it('survives a full disk and a restart, without a second job', async () => {
    const device = await openFilmReview();
    device.disk.isFull = true;
    await pressControl('Save snap');
    await screen.findByText(DISK_FULL_MESSAGE);
    expect(device.listRecords('snaps')).toEqual([]);

    device.disk.isFull = false;
    await reopenAfterRestart(device);
    await pressControl('Save snap');

    await waitUntilSaved();
    expect(device.listRecords('snaps')).toHaveLength(1);
    expect(device.services.functions.listRequests(startAiJobCallable)).toHaveLength(1);
  });

  it('is deleted when the user confirms discarding it', async () => {
    const device = await openFilmReview();

    await pressControl('Back');
    await pressControl('Discard film');

    await screen.findByRole('button', { name: 'Take film, 10 tokens' });
    expect(device.listRecords('aiJobs')).toEqual([]);
  });

  it('stays stored when the user keeps it for later', async () => {
    const device = await openFilmReview();

    await pressControl('Back');
    await pressControl('Keep it for later');

    await screen.findByRole('heading', { name: 'My Page' });
    await waitFor(() => expect(device.listRecords('aiJobs')).toMatchObject([{ phase: 'done' }]));
  });
});

describe('the choices of a film', () => {
  it('keep it Private after "Keep it for later" and a restart', async () => {
    const device = await openFilmReview();
    await pressControl('Private', 'radio');
    await pressControl('Back');
    await pressControl('Keep it for later');
    await screen.findByRole('heading', { name: 'My Page' });

    await reopenAfterRestart(device);

    expect(await saveFilm(device)).toMatchObject({ visibility: 'private' });
  });

  it('keep its day and scene after a kill', async () => {
    const device = await openFilmReview();
    await pressControl('Hallway', 'radio');
    await pressControl('Today, change day');
    await pressControl('Previous month');
    await pressControl(/\b15\b/, 'radio');
    await waitFor(() => expect(device.listRecords('aiJobs')[0].filmChoices?.date).toMatch(/-15$/));

    await reopenAfterRestart(device);

    expect(await screen.findByRole('radio', { name: 'Hallway' })).toBeChecked();
    expect(await saveFilm(device)).toMatchObject({ date: expect.stringMatching(/-15$/) });
  });

  it('are not left behind unstored when the disk is full', async () => {
    const device = await openFilmReview();
    device.disk.isFull = true;
    await pressControl('Private', 'radio');
    await pressControl('Back');

    await pressControl('Keep it for later');

    await waitFor(() => expect(screen.getAllByText(DISK_FULL_MESSAGE)).toHaveLength(2));
    expect(screen.queryByRole('heading', { name: 'My Page' })).toBeNull();
  });
});

describe('the scene of a film', () => {
  it('is saved as switched, without a second job', async () => {
    const device = await openFilmReview();
    await pressControl('Hallway', 'radio');

    const { id } = await saveFilm(device);

    const timeOfDay = getTimeOfDay(new Date().getHours());
    const [[, png]] = [...device.disk.files].filter(([path]) => path.endsWith(`${id}.png`));
    const { width, data } = decodePng(png);
    expect(width).toBe(960);
    expect(data.slice(0, 4)).toEqual(renderScene({ name: 'hallway', timeOfDay }).data.slice(0, 4));
    expect(device.services.functions.listRequests(startAiJobCallable)).toHaveLength(1);
  });

  it('comes with the reason why the photo’s own is missing', async () => {
    await openFilmReview();

    expect(screen.getByText('Step back to get your own scene.')).toBeOnTheScreen();
  });

  it('is fixed in a film of format 1', async () => {
    const device = await openFilmReview({ place: undefined });

    expect(screen.queryByRole('radio', { name: 'Hallway' })).toBeNull();
    expect(await saveFilm(device)).toMatchObject({ mode: 'aiFilm' });
  });
});

describe('the outfit of a film', () => {
  it('comes from the photo on a day without one', async () => {
    const device = await openFilmReview({ spriteConfig: { ...SPRITE_CONFIG, garments: [TEE] } });

    const [{ input }] = device.services.functions.listRequests(startAiJobCallable);
    expect(input).toMatchObject({ items: null });
    expect(
      screen.getByRole('button', { name: 'From this photo, change outfit' }),
    ).toBeOnTheScreen();
  });

  it('is the one logged for the day', async () => {
    const snaps = [buildSnap({ date: getTodayDate(), outfitId: buildOutfit().id })];
    const device = await openFilmReview({}, { snaps });

    expect(await saveFilm(device)).toMatchObject({ outfitId: 'outfit-1' });
  });

  it('is reported missing before Save when the photo shows no clothes', async () => {
    await openFilmReview({ spriteConfig: { ...SPRITE_CONFIG, garments: [] } });

    expect(screen.getByText('No clothes found.')).toBeOnTheScreen();
  });

  it('can be changed on the review screen', async () => {
    const device = await openFilmReview({ spriteConfig: { ...SPRITE_CONFIG, garments: [] } });

    await pressControl('Everyday basics, change outfit');
    await pressControl('Gallery day', 'radio');

    expect(screen.queryByText('No clothes found.')).toBeNull();
    expect(await saveFilm(device)).toMatchObject({ outfitId: 'outfit-1' });
  });
});
