import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Region } from '../Region';

export const deviceRegion: Region = {
  getSettings() {
    const [{ regionCode, languageTag, currencyCode, measurementSystem }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      regionCode,
      languageTag,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      uses24HourClock: uses24hourClock ?? true,
      currencyCode,
      measurementSystem: measurementSystem ?? 'metric',
    };
  },
};
