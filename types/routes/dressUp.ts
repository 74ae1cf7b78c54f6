export type DressUpRouteParams = {
  DressUpJob: { jobId: string };
  AvatarBuilder: undefined;
  AvatarJob: { jobId: string };
  Avatar: undefined;
  PixelLook: { itemId: string };
};
