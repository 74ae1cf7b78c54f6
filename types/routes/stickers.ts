export type StickerRouteParams = {
  StickerMaker: { sourceType: 'outfit' | 'item'; sourceId: string } | undefined;
  StickerEditor: { snapId: string } | undefined;
};
