/** 'galleryWrite' is write-only access. Picking photos needs no permission. */
export type PermissionName = 'camera' | 'microphone' | 'galleryWrite' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
