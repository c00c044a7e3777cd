import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from './locale';

export function readDeviceLocale(): Locale {
  const [{ decimalSeparator, regionCode }] = getLocales();
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return {
    uses24HourClock: uses24hourClock === true,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    region: regionCode,
    timeZone,
  };
}
