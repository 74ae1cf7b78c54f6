import { SIGN_IN_RETURN_URL } from '../../common/callables/accountData';
import { createAppLinks } from './createAppLinks';

const FRIEND_LINK = 'pixdrobe://add-friend/zuri';

async function launchWithUrl(initialUrl: string) {
  const addEventListener = jest.fn();
  const appLinks = createAppLinks({ getInitialURL: async () => initialUrl, addEventListener });
  await Promise.resolve();
  return { appLinks, openLink: (url: string) => addEventListener.mock.calls[0][1]({ url }) };
}

it('keeps a friend link across the return link of a browser sign-in', async () => {
  const { appLinks, openLink } = await launchWithUrl(FRIEND_LINK);
  openLink(SIGN_IN_RETURN_URL);
  const listener = jest.fn();

  appLinks.subscribe(listener);

  expect(listener.mock.calls).toEqual([[FRIEND_LINK], [SIGN_IN_RETURN_URL]]);
});

it('delivers no link again to the listener of the next sign-in', async () => {
  const { appLinks, openLink } = await launchWithUrl(FRIEND_LINK);
  const unsubscribe = appLinks.subscribe(jest.fn());
  openLink(FRIEND_LINK);
  unsubscribe();
  const listener = jest.fn();

  appLinks.subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});
