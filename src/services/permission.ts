export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export interface Permission {
  /** Android reports `undetermined` after a permanent denial; only the request is definite. */
  getPermission(): Promise<PermissionStatus>
  requestPermission(): Promise<PermissionStatus>
}
