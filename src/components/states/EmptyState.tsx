import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, WIDTH, type Tone } from '../../themes';
import { Button, type Action } from '../buttons';
import { IconDisc } from '../icons';
import { Column } from '../layout';
import { Text } from '../text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} />
      <Column gap="xs" style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading" centred>
          {title}
        </Text>
        <Text variant="small" tone="muted" centred>
          {message}
        </Text>
      </Column>
      {action && <Button kind="outline" compact {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xxl,
  },
  words: { width: '100%', maxWidth: WIDTH.dialog },
});
