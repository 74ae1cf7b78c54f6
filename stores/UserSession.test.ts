import { createTestDevice } from '../tests/support/app/createTestDevice';

function createPendingTask() {
  return new Promise<never>(() => undefined);
}

it('starts a task only after the earlier tasks of its queue', async () => {
  const session = createTestDevice().startSession();
  const events: string[] = [];

  void session.enqueueTask('likes', async () => {
    await Promise.resolve().then(() => events.push('first ends'));
  });
  await session.enqueueTask('likes', async () => events.push('second starts'));

  expect(events).toEqual(['first ends', 'second starts']);
});

it('runs a task while another queue is blocked', async () => {
  const session = createTestDevice().startSession();
  void session.enqueueTask('batch', createPendingTask);

  expect(await session.enqueueTask('likes', async () => 'done')).toBe('done');
});
