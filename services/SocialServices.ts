import type { PushMessage } from '../common/social';
import type { Unsubscribe } from '../types/subscription';
import type { MediaSource } from './Video';

export interface UploadOptions {
  /** Receives the sent share of the file, from 0 to 1. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
}

/** The server's copies of shared snaps. Every method rejects with an `AppError`. */
export interface MediaStore {
  /** Uploads a local photo or video and resolves to its key. Nobody sees it until it is published. */
  put(fileUri: string, options: UploadOptions): Promise<string>;
  /** The server checks the source's headers and the friendship on every request. */
  getUrl(mediaKey: string): Promise<MediaSource>;
  /** Deletes an upload that was not published. */
  delete(mediaKey: string): Promise<void>;
}

export interface Push {
  /** Delivers the messages for `uid` to this device until the result is called. */
  register(uid: string): Unsubscribe;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface AppLinks {
  /** Delivers each link that opens the app. Links without a listener wait for the next one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface SocialServices {
  mediaStore: MediaStore;
  /** Null without a push service. Badges come from Firestore listeners either way. */
  push: Push | null;
  appLinks: AppLinks;
}
