import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import { avatarTraitsSchema } from '../../common/sprite/schemas';
import { getTabOptions, TOUCH_UP_TABS } from './touchUpOptions';

const tabs = TOUCH_UP_TABS.map((tab) => getTabOptions(tab, DEFAULT_AVATAR_TRAITS));
const groups = tabs.flatMap(({ tileGroups }) => tileGroups);
const changes = groups.flatMap(({ options }) => options.map((option) => option.changes));

it('has a control for every trait', () => {
  const colorNames = [...tabs, ...groups].flatMap(({ colorChoice }) => colorChoice?.name ?? []);

  expect(new Set([...colorNames, ...changes.flatMap(Object.keys)])).toEqual(
    new Set(avatarTraitsSchema.keyof().options),
  );
});

it('has a tile for each of the 48 hair styles', () => {
  expect(new Set(changes.flatMap(({ hairStyle }) => hairStyle ?? [])).size).toBe(48);
});
