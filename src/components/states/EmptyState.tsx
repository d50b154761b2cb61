import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WIDTH, type Tone } from '../../themes';
import { Button, type Action } from '../buttons';
import { IconDisc } from '../icons';
import { Column } from '../layout';
import { Text } from '../text';
import { StateFrame } from './StateFrame';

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
    <StateFrame>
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
    </StateFrame>
  );
}

const styles = StyleSheet.create({
  words: { width: '100%', maxWidth: WIDTH.dialog },
});
