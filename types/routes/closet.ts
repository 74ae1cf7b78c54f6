export type ClosetRouteParams = {
  Statistics: undefined;
  ItemDetail: { itemId: string };
  OutfitDetail: { outfitId: string };
  Archive: undefined;
  NeverWorn: undefined;
};
