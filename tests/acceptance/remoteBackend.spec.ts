import {
  startAiServiceServer,
  type AiServiceServer,
} from '../support/aiService/startAiServiceServer';
import {
  getClosetCard,
  isCardImageOpaque,
  pickPhotosForAi,
  readDemoPhoto,
} from './support/addItemSteps';
import { pressButton } from './support/controlSteps';
import { expect, test } from './support/fixtures';

let aiService: AiServiceServer;

test.beforeEach(async () => {
  aiService = await startAiServiceServer();
});

test.afterEach(() => aiService.closeServer());

test('remote backend journey: an item is cut out by the outside AI service', async ({
  page,
  device,
  openApp,
  server,
}) => {
  const aiServiceUrl = aiService.environment.AI_SERVICE_URL;
  const user = await openApp({ aiMode: 'remote', aiServiceUrl, planTokens: 100 });

  await pickPhotosForAi(device, [readDemoPhoto('one-garment.jpg')]);
  await pressButton(page, 'Keep 1 item, 10 tokens');

  expect(await isCardImageOpaque(getClosetCard(page, 'Navy striped tee'))).toBe(false);
  expect(await server.readBalance(user.uid)).toBe(90);
  expect(aiService.requests.map(({ endpoint }) => endpoint)).toEqual([
    'chat/completions',
    'images/edits',
  ]);
  expect(aiService.violations).toEqual([]);
});
