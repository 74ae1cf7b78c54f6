export type SocialRouteParams = {
  Friends: undefined;
  FriendScanner: undefined;
  FriendFeed: { friendId: string };
  /** `snapId` is one of the user's own snaps. */
  SnapLikers: { snapId: string };
  /** The user's shared snaps that are not on this phone. */
  ServerOnlySnaps: undefined;
  BlockedPeople: undefined;
};
