/** An image file outside the app's own storage, such as a camera or gallery file. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
  mimeType: string;
}

export interface RecordedVideo {
  uri: string;
  durationMs: number;
  mimeType: string;
}

/** What the camera or the gallery produced, before it is saved. */
export type SnapCapture =
  ({ mediaType: 'photo' } & Photo) | ({ mediaType: 'video' } & RecordedVideo);
