/** The regional settings of the phone. */
export interface RegionSettings {
  /** ISO 3166-1 alpha-2, such as 'GB'; null when the phone has none. */
  regionCode: string | null;
  /** BCP 47, such as 'en-GB'. */
  languageTag: string;
  /** 0 is Sunday and 6 is Saturday, as in `Date.getDay`. */
  firstWeekday: number;
  uses24HourClock: boolean;
  /** ISO 4217, such as 'GBP'; null when the phone has none. */
  currencyCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk';
}

export interface Region {
  getSettings(): RegionSettings;
}
