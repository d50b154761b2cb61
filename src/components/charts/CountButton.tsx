import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNumbers } from '../../hooks';
import { SIZE, SPACE } from '../../themes';
import { Touchable } from '../buttons';
import { Icon } from '../icons';
import { Row } from '../layout';
import { Text } from '../text';
import type { Slice } from './slice';

interface CountButtonProps {
  slice: Slice;
  before?: ReactNode;
  below?: ReactNode;
}

export function CountButton({
  slice: { label, count, onPress },
  before,
  below,
}: CountButtonProps) {
  const figure = useNumbers().count(count);
  const tone = count > 0 ? 'text' : 'muted';
  return (
    <Touchable
      aria-label={`${label}: ${figure}`}
      onPress={onPress}
      style={styles.button}
    >
      <Row>
        {before}
        <Text variant="small" tone={tone} style={styles.label}>
          {label}
        </Text>
        <View>
          <Text variant="strong" tone={tone}>
            {figure}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="muted" size={SIZE.smallIcon} />
      </Row>
      {below}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.touch, justifyContent: 'center', gap: SPACE.xs },
  label: { flexGrow: 1 },
});
