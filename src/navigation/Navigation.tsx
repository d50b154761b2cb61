import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../hooks';
import { RootStack } from './RootStack';

export function Navigation() {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  // Headers and tabs are our own, so only the ground behind a sliding screen shows.
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      dark,
      colors: { ...DarkTheme.colors, background: colors.page },
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <RootStack />
    </NavigationContainer>
  );
}
