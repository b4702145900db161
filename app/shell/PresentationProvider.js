import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FormatterContext } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { useForeground } from '../../hooks/useForeground';
import { createI18n, resolveLanguage } from '../../i18n';
import { createFormatter } from '../../lib/createFormatter';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** Provides the theme, translations and formatter, and hides the splash screen once mounted. */
export function PresentationProvider({ appearance, languageSetting, children }) {
  const { appearance: nativeAppearance, locale, splashScreen } = useServices();
  const [{ languageCode, regionCode, uses24HourClock }, setPhoneLocale] = useState(
    locale.getLocale,
  );
  // Android keeps the app running when the phone's language changes.
  useForeground(() => setPhoneLocale(locale.getLocale()));

  const language = resolveLanguage(languageSetting, languageCode);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter({ language, regionCode, uses24HourClock }, i18n.t),
    [language, regionCode, uses24HourClock, i18n],
  );

  useEffect(() => {
    nativeAppearance.setColorScheme(appearance);
  }, [nativeAppearance, appearance]);

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      <I18nextProvider i18n={i18n}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </I18nextProvider>
    </ThemeProvider>
  );
}
