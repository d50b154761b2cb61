import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components';
import { usePlatform, useTheme } from '../../hooks';
import { selectStartup, useAppSelector } from '../../redux';
import { UnreadableScreen } from './UnreadableScreen';

/** Holds its children back until what the device has stored is read. */
export function StartupGate({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const { colors } = useTheme();
  const { phase } = useAppSelector(selectStartup);

  useEffect(() => {
    if (phase !== 'opening') {
      platform.hideSplash?.();
    }
  }, [phase, platform]);

  if (phase === 'opening') {
    return (
      <View style={[styles.splash, { backgroundColor: colors.page }]}>
        <Logo />
      </View>
    );
  }
  return phase === 'unreadable' ? <UnreadableScreen /> : children;
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
