export function createFakeLocale() {
  let locale = { languageCode: 'en', regionCode: 'GB', uses24HourClock: true, firstWeekday: 1 };
  return {
    getLocale: () => locale,

    setLocale(changes) {
      locale = { ...locale, ...changes };
    },
  };
}
