export type AddItemRouteParams = {
  AddItem: undefined;
  CutoutJob: { jobId: string };
};
