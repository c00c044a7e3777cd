/** The small things Daylark asks of the phone itself. */
export type System = {
  appVersion: string;
  vibrate: () => Promise<void>;
  restart: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Android's "Alarms & reminders". iOS has no such page. */
  openAlarmSettings: (() => Promise<void>) | null;
  openSubscriptions: () => Promise<void>;
};
