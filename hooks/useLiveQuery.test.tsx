import { act, renderHook, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { AppError } from '../common/errors';
import type { CollectionQuery } from '../services/Database';
import { createTestDevice } from '../tests/support/app/createTestDevice';
import { useLiveQuery } from './useLiveQuery';
import { ServicesContext } from './useServices';

const schema = z.object({});

/** Loads one of two documents, then goes offline so that a later query stays loading. */
async function renderLoadedQuery() {
  const { services } = createTestDevice();
  services.database.setDocument('users/zuri/snaps/first', {});
  services.database.setDocument('users/zuri/snaps/second', {});
  const watchCollection = jest.spyOn(services.database, 'watchCollection');
  const hook = renderHook((query: CollectionQuery) => useLiveQuery(query, schema), {
    initialProps: { path: 'users/zuri/snaps', limit: 1 },
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(hook.result.current.status).toBe('ready'));
  services.connectivity.setOnline(false);
  const [, , observer] = watchCollection.mock.calls[0];
  return { ...hook, observer };
}

it('keeps the documents while a larger limit loads', async () => {
  const { result, rerender } = await renderLoadedQuery();

  rerender({ path: 'users/zuri/snaps', limit: 2 });

  expect(result.current).toMatchObject({ status: 'loading', documents: [{ id: 'first' }] });
});

it('has no documents while another collection loads', async () => {
  const { result, rerender } = await renderLoadedQuery();

  rerender({ path: 'users/kai/snaps', limit: 1 });

  expect(result.current).toMatchObject({ status: 'loading', documents: [] });
});

it('has no documents after its listener was denied', async () => {
  const { result, observer } = await renderLoadedQuery();

  act(() => observer.onError(new AppError('notFound', 'Listener was denied')));

  expect(result.current).toMatchObject({ status: 'failed', documents: [] });
});
