export type SocialServices = object;
