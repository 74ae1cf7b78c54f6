/** What another screen asks the Dress-Up tab to wear. */
export type DressUpRequest = {
  /** Puts the item into its slot and locks it. */
  itemId?: string;
  /** Replaces the contents of every slot. */
  itemIds?: string[];
  /** Fills the slots from the outfit, which saving then replaces. */
  editedOutfitId?: string;
  /** Fills the slots from the outfit, which stays as it is. */
  duplicatedOutfitId?: string;
  /** Opens From photo with the photo of this snap. */
  snapId?: string;
};

export type DressUpRouteParams = {
  DressUpJob: { jobId: string };
  AvatarBuilder: undefined;
  AvatarJob: { jobId: string };
  Avatar: undefined;
  PixelLook: { itemId: string };
};
