export type PermissionName =
  'camera' | 'photoLibrary' | 'location' | 'notifications';

/** `denied` can be requested again. `blocked` can be changed only in the phone's Settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Shows no prompt. On Android, it reports `blocked` as `denied`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
