export type ClosetRouteParams = {
  Statistics: undefined;
  ItemDetail: { itemId: string };
  EditItems: { itemIds: string[] };
  OutfitDetail: { outfitId: string };
  Archive: undefined;
  NeverWorn: undefined;
};
