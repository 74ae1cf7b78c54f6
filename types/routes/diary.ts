export type DiaryRouteParams = {
  SnapCamera: undefined;
  FilmJob: { jobId: string };
  SnapDetail: { snapId: string };
};
