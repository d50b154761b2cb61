import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform, useTheme } from '../hooks';
import { deskAddresses } from './desk-addresses';
import type { FieldScreens } from './field-screens';
import { FieldScreensContext } from './field-screens-context';
import { RootStack } from './RootStack';
import { useTabNames } from './useTabs';

export interface NavigationProps {
  /** Given with every platform that has a `field` part. */
  fieldScreens?: FieldScreens;
}

export function Navigation({ fieldScreens }: NavigationProps) {
  const { t } = useTranslation();
  const { desk } = usePlatform();
  const tabs = useTabNames();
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
  const linking = useMemo(() => desk && deskAddresses(desk.basePath), [desk]);

  function titleOf(screen: string | undefined) {
    const tab = tabs.find(name => name === screen);
    return tab
      ? t('desk.pageTitle', { tab: t(`common.tabs.${tab}`) })
      : t('common.appName');
  }

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (_options, route) => titleOf(route?.name) }}
    >
      <FieldScreensContext value={fieldScreens}>
        <RootStack />
      </FieldScreensContext>
    </NavigationContainer>
  );
}
