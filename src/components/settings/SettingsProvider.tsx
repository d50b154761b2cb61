import { useLayoutEffect, useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeContext, usePlatform } from '../../hooks';
import { createTranslator, pickLanguage } from '../../i18n';
import { selectSettings, useAppSelector } from '../../redux';
import { THEMES } from '../../themes';

/** Applies the chosen theme and language, or else the device's. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const { device, declareLanguage } = usePlatform();
  const settings = useAppSelector(selectSettings);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme =
    THEMES[settings.theme === 'system' ? systemTheme : settings.theme];
  const language = pickLanguage([settings.language, ...device.languages()]);
  const translator = useMemo(() => createTranslator(language), [language]);
  useLayoutEffect(
    () => declareLanguage?.(language),
    [declareLanguage, language],
  );

  return (
    <I18nextProvider i18n={translator}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
