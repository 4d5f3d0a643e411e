export type Unsubscribe = () => void;

/** 'denied' can still be prompted for; 'blocked' can be changed only in the system settings. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'denied' | 'blocked';
