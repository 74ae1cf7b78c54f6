import * as Sentry from '@sentry/react-native';
import { AppError } from '../../common/errors';
import { createSentryOptions } from './createSentryOptions';
import { scrubEvent } from './scrubEvent';

const IMAGE = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAAB';
const FILE_URI = 'file:///documents/users/mia/avatars/face.jpg';
const BODY = { heightCm: 171.25, weightKg: 58.75 };
const PRIVATE_TEXT = `data:image/png;base64,${IMAGE} ${FILE_URI} ${JSON.stringify(BODY)}`;
const PRIVATE_PATTERN = /iVBOR|file:|face\.jpg|heightCm|weightKg|\b171\.25|\b58\.75/;

/** Starts the real SDK with a transport that records what would leave the phone. */
async function captureEnvelopes(capture: () => void) {
  const envelopes: unknown[] = [];
  Sentry.init({
    ...createSentryOptions('https://key@sentry.test/1', '1.2.3'),
    // In development this integration asks Metro for symbols.
    integrations: (integrations) => integrations.filter(({ name }) => name !== 'DebugSymbolicator'),
    transport: () => ({
      send: async (envelope) => (envelopes.push(envelope), {}),
      flush: async () => true,
    }),
  });
  capture();
  await Sentry.close();
  return envelopes.map((envelope) => JSON.stringify(envelope));
}

it.each<[string, () => void]>([
  ['an error message', () => Sentry.captureException(new Error(PRIVATE_TEXT))],
  [
    'a cause',
    () => Sentry.captureException(new Error('Failed', { cause: new Error(PRIVATE_TEXT) })),
  ],
  ['a thrown object', () => Sentry.captureException({ ...BODY, uri: FILE_URI, image: IMAGE })],
  ['a thrown string', () => Sentry.captureException(PRIVATE_TEXT)],
  [
    'a line like a frame',
    () => Sentry.captureException(new Error(`x\n at heightCm (${FILE_URI}:1:2)`)),
  ],
  ['a plain message', () => Sentry.captureMessage(PRIVATE_TEXT)],
  [
    'breadcrumbs, contexts and attachments',
    () =>
      Sentry.withScope((scope) => {
        scope.addBreadcrumb({ message: PRIVATE_TEXT, data: BODY });
        scope.setContext('avatar', BODY).setExtra('image', IMAGE).setTag('uri', FILE_URI);
        scope.setUser({ id: FILE_URI }).addAttachment({ filename: 'face.jpg', data: IMAGE });
        Sentry.captureException(new Error('Failed'));
      }),
  ],
])('sends no image, file URI, height or weight from %s', async (_description, capture) => {
  const envelopes = await captureEnvelopes(capture);

  expect(envelopes).toHaveLength(1);
  expect(envelopes[0]).not.toMatch(PRIVATE_PATTERN);
});

it('sends the code of an AppError', async () => {
  const error = new AppError('diskFull', PRIVATE_TEXT);

  const [envelope] = await captureEnvelopes(() => Sentry.captureException(error));

  expect(envelope).toContain('"tags":{"errorCode":"diskFull"}');
});

it('keeps the type, an engine message and the position in the bundle', () => {
  const frame = { filename: 'app:///main.jsbundle', function: 'saveItem', lineno: 1, colno: 4821 };
  const exception = {
    type: 'TypeError',
    value: "Cannot read property 'name' of undefined",
    stacktrace: { frames: [frame] },
  };

  const event = scrubEvent({ type: undefined, exception: { values: [exception] } }, null);

  expect(event.exception?.values).toEqual([exception]);
});
