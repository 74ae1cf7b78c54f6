import type { SnapCapture } from '../media';

export type DiaryRouteParams = {
  /** `date` is a past day to fill in; by default a snap belongs to the day when it is taken. */
  SnapCamera: { date: string } | undefined;
  SnapReview: { capture: SnapCapture; date: string };
  FilmJob: { jobId: string };
  SnapDetail: { snapId: string };
  SnapEdit: { snapId: string };
  Trips: undefined;
  Trip: { tripId: string };
  /** Edits `tripId`, or else creates a trip, which may start on `startDate`. */
  TripForm: { tripId?: string; startDate?: string };
  MonthlyPoster: { month: string };
  WeekPoster: undefined;
};
