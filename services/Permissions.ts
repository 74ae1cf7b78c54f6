/** 'galleryWrite' is write-only access. Picking photos needs no permission. */
export type PermissionName = 'camera' | 'microphone' | 'galleryWrite' | 'notifications';
/**
 * 'requestable': the system asked before and will ask again, as after Android's "Only this time".
 * 'denied': only the system's Settings can grant it.
 */
export type PermissionStatus = 'granted' | 'undetermined' | 'requestable' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
