export type SocialRouteParams = {
  Friends: undefined;
  BlockedPeople: undefined;
};
