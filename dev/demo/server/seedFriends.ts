import dayjs from 'dayjs';
import {
  getTimeOfDay,
  SCENE_HEIGHT,
  SCENE_NAMES,
  SCENE_WIDTH,
} from '../../../common/scenes/sceneConfig';
import { getProfileReference } from '../../../functions/src/accounts/accountDocuments';
import { renderDrawnFilm } from '../../../functions/src/ai/render/renderFilm';
import type { ServerContext } from '../../../functions/src/ServerContext';
import {
  respondToFriendRequest,
  sendFriendRequest,
} from '../../../functions/src/social/friends/friendRequests';
import { publishSnap } from '../../../functions/src/social/snaps/snapVisibility';
import { storeUpload } from '../../../functions/src/social/uploads/uploads';
import { DEMO_CAPTIONS, DEMO_FRIENDS, type DemoFriend } from '../../social/demoFriends';
import { MIA_ACCOUNT, type DevUser } from '../demoAccounts';
import { DEMO_OUTFITS, getDemoSpriteConfig } from '../demoOutfits';
import { createDevUser } from './createDevUser';

const HOURS_BETWEEN_SNAPS = 27;

async function publishFilmSnaps(context: ServerContext, friend: DemoFriend): Promise<void> {
  for (const outfit of DEMO_OUTFITS.filter(({ id }) => friend.outfitIds.includes(id))) {
    const spriteConfig = { ...getDemoSpriteConfig(outfit), avatarTraits: friend.portrait };
    const ageHours = friend.outfitIds.indexOf(outfit.id) * HOURS_BETWEEN_SNAPS;
    const time = dayjs(context.clock.getNowMs())
      .subtract(ageHours, 'hour')
      .subtract(friend.lastSnapAgeMinutes, 'minute');
    const sceneIndex = DEMO_OUTFITS.indexOf(outfit) * 2 + DEMO_FRIENDS.indexOf(friend) + 1;
    const name = SCENE_NAMES[sceneIndex % SCENE_NAMES.length];
    const film = await renderDrawnFilm(
      { name, timeOfDay: getTimeOfDay(time.hour()) },
      spriteConfig,
    );
    const mediaKey = await storeUpload(context, friend.uid, film);
    await publishSnap(context, friend.uid, {
      snapId: outfit.id,
      revision: 0,
      mediaKey,
      description: {
        date: time.format('YYYY-MM-DD'),
        mode: 'aiFilm',
        aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
        durationMs: null,
        createdAt: time.valueOf(),
        caption: DEMO_CAPTIONS[outfit.id],
      },
    });
  }
}

/** Creates `friend` with a request to `user`. An existing friend is kept, with what was done to them. */
export async function createDemoFriendOf(
  context: ServerContext,
  user: DevUser,
  friend: DemoFriend,
): Promise<void> {
  const profileReference = getProfileReference(context.firestore, friend.uid);
  if ((await profileReference.get()).exists) return;
  await createDevUser(context, friend);
  await profileReference.update({ portrait: friend.portrait });
  await publishFilmSnaps(context, friend);
  await sendFriendRequest(context, friend.uid, user.handle);
  if (friend.isAccepted) await respondToFriendRequest(context, user.uid, friend.uid, true);
}

export async function seedFriends(context: ServerContext): Promise<void> {
  await Promise.all(DEMO_FRIENDS.map((friend) => createDemoFriendOf(context, MIA_ACCOUNT, friend)));
}
