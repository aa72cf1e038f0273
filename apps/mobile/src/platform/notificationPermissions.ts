export interface NotificationAccess {
  /** `undetermined` means that the system would show its prompt. */
  permission: 'granted' | 'denied' | 'undetermined';
  /** Without this, Android can deliver a notification late. It is always true on iOS. */
  canScheduleExactAlarms: boolean;
}

export interface NotificationPermissions {
  getAccess: () => Promise<NotificationAccess>;
  /** Shows the system's prompt, and resolves once it is answered. */
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
}
