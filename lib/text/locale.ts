/** The phone's settings that change how Daylark reads and writes. */
export type Locale = {
  uses24HourClock: boolean;
  decimalMark: '.' | ',';
  region: string | null;
  timeZone: string | null;
};
