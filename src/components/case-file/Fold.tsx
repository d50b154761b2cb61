import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../themes';
import { Touchable } from '../buttons';
import { Icon } from '../icons';
import { Column } from '../layout';
import { Text } from '../text';

interface FoldProps {
  summary: ReactNode;
  /** Names what unfolds. */
  holds?: string;
  startsOpen?: boolean;
  children: ReactNode;
}

export function Fold({
  summary,
  holds,
  startsOpen = false,
  children,
}: FoldProps) {
  const [open, setOpen] = useState(startsOpen);
  return (
    <Column gap="sm">
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.summary}
      >
        <Column grow>{summary}</Column>
        <Column align="center">
          {holds !== undefined && (
            <Text variant="caption" tone="green">
              {holds}
            </Text>
          )}
          <Icon icon={open ? ChevronUp : ChevronDown} tone="green" />
        </Column>
      </Touchable>
      {open && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
