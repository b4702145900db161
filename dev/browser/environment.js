export const browserClock = {
  getNow: () => new Date(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export const browserLocale = {
  getLocale() {
    const locale = new Intl.Locale(navigator.language);
    const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
    return {
      languageCode: locale.language,
      regionCode: locale.region ?? null,
      uses24HourClock: !hour12,
      firstWeekday: locale.getWeekInfo?.().firstDay ?? 1,
    };
  },
};

export const browserConnectivity = {
  isConnected: async () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};
