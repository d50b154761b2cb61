import { useEffect, type PropsWithChildren } from 'react';
import { Column, Logo, Screen } from '../../components';
import { usePlatform } from '../../hooks';
import { selectStartup, useAppSelector } from '../../redux';
import { UnreadableScreen } from './UnreadableScreen';

/** Holds its children back until what the device has stored is read. */
export function StartupGate({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const { phase } = useAppSelector(selectStartup);

  useEffect(() => {
    if (phase !== 'opening') {
      platform.hideSplash?.();
    }
  }, [phase, platform]);

  if (phase === 'opening') {
    return (
      <Screen centred>
        <Column align="center">
          <Logo />
        </Column>
      </Screen>
    );
  }
  return phase === 'unreadable' ? <UnreadableScreen /> : children;
}
