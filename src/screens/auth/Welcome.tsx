import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../components';
import { SPACE } from '../../themes';

interface WelcomeProps {
  picture: ReactNode;
  title: string;
  message: string;
}

export function Welcome({ picture, title, message }: WelcomeProps) {
  return (
    <Column gap="xs" style={styles.spaced}>
      <Column align="center" style={styles.spaced}>
        {picture}
      </Column>
      <Text role="heading" variant="title" centred>
        {title}
      </Text>
      <Text tone="muted" centred>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: SPACE.md },
});
