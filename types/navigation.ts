import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRouteParams } from './routes/account';
import type { AddItemRouteParams } from './routes/addItem';
import type { BillingRouteParams } from './routes/billing';
import type { ClosetRouteParams } from './routes/closet';
import type { DiaryRouteParams } from './routes/diary';
import type { DressUpRequest, DressUpRouteParams } from './routes/dressUp';
import type { SocialRouteParams } from './routes/social';
import type { StickerRouteParams } from './routes/stickers';

export type ClosetSegment = 'items' | 'outfits' | 'stickers';

export type TabParams = {
  Closet: { segment: ClosetSegment } | undefined;
  DressUp: DressUpRequest | undefined;
  Today: undefined;
  MyPage: undefined;
};

export type OnboardingParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
  Legal: AccountRouteParams['Legal'];
};

/** The screens of a signed-in user. Params carry IDs and plain values, never records. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PhotoCamera: { guide: 'garments' | 'face' | 'body'; maxPhotoCount: number };
} & ClosetRouteParams &
  AddItemRouteParams &
  DressUpRouteParams &
  DiaryRouteParams &
  SocialRouteParams &
  BillingRouteParams &
  StickerRouteParams &
  AccountRouteParams;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type OnboardingScreenProps<Name extends keyof OnboardingParams> = NativeStackScreenProps<
  OnboardingParams,
  Name
>;
