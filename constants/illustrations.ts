import categoryAccessory from '../assets/illustrations/category-accessory.png';
import categoryBag from '../assets/illustrations/category-bag.png';
import categoryBottom from '../assets/illustrations/category-bottom.png';
import categoryDress from '../assets/illustrations/category-dress.png';
import categoryOuter from '../assets/illustrations/category-outer.png';
import categoryShoes from '../assets/illustrations/category-shoes.png';
import categoryTop from '../assets/illustrations/category-top.png';
import emptyCloset from '../assets/illustrations/empty-closet.png';
import emptyFriends from '../assets/illustrations/empty-friends.png';
import emptyOutfits from '../assets/illustrations/empty-outfits.png';
import emptySnaps from '../assets/illustrations/empty-snaps.png';
import emptyStickers from '../assets/illustrations/empty-stickers.png';
import mascotCheer from '../assets/illustrations/mascot-cheer.png';
import mascotPeace from '../assets/illustrations/mascot-peace.png';
import mascotWave from '../assets/illustrations/mascot-wave.png';
import posterWeek from '../assets/illustrations/poster-week.png';
import sparkle from '../assets/illustrations/sparkle.png';
import stageBlue from '../assets/illustrations/stage-blue.png';
import stageDark from '../assets/illustrations/stage-dark.png';
import stageLilac from '../assets/illustrations/stage-lilac.png';
import stagePink from '../assets/illustrations/stage-pink.png';
import stageProps from '../assets/illustrations/stage-props.png';
import stateFailed from '../assets/illustrations/state-failed.png';
import stateInsufficientTokens from '../assets/illustrations/state-insufficient-tokens.png';
import stateNoClothingFound from '../assets/illustrations/state-no-clothing-found.png';
import stateOffline from '../assets/illustrations/state-offline.png';
import statePermission from '../assets/illustrations/state-permission.png';
import statisticStreak from '../assets/illustrations/statistic-streak.png';
import statisticWorn from '../assets/illustrations/statistic-worn.png';
import stickerBow from '../assets/illustrations/sticker-bow.png';
import stickerBubbleBlank from '../assets/illustrations/sticker-bubble-blank.png';
import stickerBubbleCute from '../assets/illustrations/sticker-bubble-cute.png';
import stickerBubbleOotd from '../assets/illustrations/sticker-bubble-ootd.png';
import stickerCat from '../assets/illustrations/sticker-cat.png';
import stickerCherries from '../assets/illustrations/sticker-cherries.png';
import stickerCrown from '../assets/illustrations/sticker-crown.png';
import stickerDateStamp from '../assets/illustrations/sticker-date-stamp.png';
import stickerFlower from '../assets/illustrations/sticker-flower.png';
import stickerHeart from '../assets/illustrations/sticker-heart.png';
import stickerHearts from '../assets/illustrations/sticker-hearts.png';
import stickerRainbow from '../assets/illustrations/sticker-rainbow.png';
import stickerSparkles from '../assets/illustrations/sticker-sparkles.png';
import stickerStar from '../assets/illustrations/sticker-star.png';
import token from '../assets/illustrations/token.png';
import tokenPackLarge from '../assets/illustrations/token-pack-large.png';
import tokenPackMedium from '../assets/illustrations/token-pack-medium.png';
import tokenPackSmall from '../assets/illustrations/token-pack-small.png';
import bomber from '../assets/samples/cherry-bomber.webp';
import fourGarments from '../assets/samples/four-garments.webp';
import goldSkirt from '../assets/samples/gold-pleated-skirt.webp';
import stripedTee from '../assets/samples/striped-tee.webp';
import trainers from '../assets/samples/white-trainers.webp';
import appIcon from '../assets/splash-icon.png';

/** `width` and `height` count art pixels; scripts/build-illustrations.ts enlarges the files. */
export const ILLUSTRATIONS = {
  'category-accessory': { source: categoryAccessory, width: 20, height: 20 },
  'category-bag': { source: categoryBag, width: 20, height: 20 },
  'category-bottom': { source: categoryBottom, width: 20, height: 20 },
  'category-dress': { source: categoryDress, width: 20, height: 20 },
  'category-outer': { source: categoryOuter, width: 20, height: 20 },
  'category-shoes': { source: categoryShoes, width: 20, height: 20 },
  'category-top': { source: categoryTop, width: 20, height: 20 },
  'empty-closet': { source: emptyCloset, width: 96, height: 72 },
  'empty-friends': { source: emptyFriends, width: 96, height: 72 },
  'empty-outfits': { source: emptyOutfits, width: 96, height: 72 },
  'empty-snaps': { source: emptySnaps, width: 96, height: 72 },
  'empty-stickers': { source: emptyStickers, width: 96, height: 72 },
  'mascot-cheer': { source: mascotCheer, width: 64, height: 96 },
  'mascot-peace': { source: mascotPeace, width: 64, height: 96 },
  'mascot-wave': { source: mascotWave, width: 64, height: 96 },
  'poster-week': { source: posterWeek, width: 180, height: 320 },
  sparkle: { source: sparkle, width: 7, height: 7 },
  'stage-blue': { source: stageBlue, width: 200, height: 160 },
  'stage-dark': { source: stageDark, width: 200, height: 160 },
  'stage-lilac': { source: stageLilac, width: 200, height: 160 },
  'stage-pink': { source: stagePink, width: 200, height: 160 },
  'stage-props': { source: stageProps, width: 120, height: 160 },
  'state-failed': { source: stateFailed, width: 96, height: 72 },
  'state-insufficient-tokens': { source: stateInsufficientTokens, width: 96, height: 72 },
  'state-no-clothing-found': { source: stateNoClothingFound, width: 96, height: 72 },
  'state-offline': { source: stateOffline, width: 96, height: 72 },
  'state-permission': { source: statePermission, width: 96, height: 72 },
  'statistic-streak': { source: statisticStreak, width: 20, height: 20 },
  'statistic-worn': { source: statisticWorn, width: 20, height: 20 },
  'sticker-bow': { source: stickerBow, width: 32, height: 24 },
  'sticker-bubble-blank': { source: stickerBubbleBlank, width: 46, height: 30 },
  'sticker-bubble-cute': { source: stickerBubbleCute, width: 43, height: 26 },
  'sticker-bubble-ootd': { source: stickerBubbleOotd, width: 41, height: 26 },
  'sticker-cat': { source: stickerCat, width: 24, height: 22 },
  'sticker-cherries': { source: stickerCherries, width: 29, height: 31 },
  'sticker-crown': { source: stickerCrown, width: 30, height: 22 },
  'sticker-date-stamp': { source: stickerDateStamp, width: 32, height: 34 },
  'sticker-flower': { source: stickerFlower, width: 29, height: 28 },
  'sticker-heart': { source: stickerHeart, width: 28, height: 25 },
  'sticker-hearts': { source: stickerHearts, width: 30, height: 25 },
  'sticker-rainbow': { source: stickerRainbow, width: 40, height: 23 },
  'sticker-sparkles': { source: stickerSparkles, width: 32, height: 31 },
  'sticker-star': { source: stickerStar, width: 28, height: 26 },
  token: { source: token, width: 16, height: 16 },
  'token-pack-large': { source: tokenPackLarge, width: 36, height: 28 },
  'token-pack-medium': { source: tokenPackMedium, width: 36, height: 28 },
  'token-pack-small': { source: tokenPackSmall, width: 36, height: 28 },
} as const;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** Model-made garment pictures for Welcome and Add Item. */
export const SAMPLE_IMAGES = { bomber, fourGarments, goldSkirt, stripedTee, trainers } as const;

/** The app icon with rounded corners. */
export const APP_ICON_IMAGE = appIcon;
