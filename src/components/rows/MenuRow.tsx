import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE, type Tone } from '../../themes';
import { Touchable, type Action } from '../buttons';
import { Icon } from '../icons';
import { Column } from '../layout';
import { Text } from '../text';

interface MenuRowProps extends Action {
  icon: LucideIcon;
  detail?: string;
  tone?: Tone;
  disabled?: boolean;
}

/** Goes in a flush card. */
export function MenuRow({
  icon,
  label,
  detail,
  tone = 'text',
  disabled,
  onPress,
}: MenuRowProps) {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      <Icon icon={icon} tone={tone} />
      <Column grow>
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Icon icon={ChevronRight} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.menuRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    outlineOffset: -2,
  },
});
