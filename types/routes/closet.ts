export type ClosetRouteParams = {
  AddItem: undefined;
  CutoutJob: { jobId: string };
  ItemDetail: { itemId: string };
  OutfitDetail: { outfitId: string };
};
