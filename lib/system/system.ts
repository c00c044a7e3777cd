/** The small things Daylark asks of the phone itself. */
export type System = {
  appVersion: string;
  vibrate: () => Promise<void>;
  restart: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** "Alarms & reminders", a page that only Android 12 and later has. */
  openAlarmSettings: (() => Promise<void>) | null;
  openSubscriptions: () => Promise<void>;
};
