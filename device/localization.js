import { getCalendars, getLocales, Weekday } from 'expo-localization';

export const clock = {
  getNow: () => new Date(),
  // Hermes keeps the time zone of the launch, so the current one comes from the system.
  getTimeZone: () => getCalendars()[0].timeZone,
};

export const locale = {
  getLocale() {
    const [{ languageCode, regionCode }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageCode,
      regionCode,
      uses24HourClock: uses24hourClock ?? true,
      // expo-localization numbers weekdays from Sunday = 1; ISO starts at Monday = 1.
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - 1 || 7,
    };
  },
};
