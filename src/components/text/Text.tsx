import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from '../../hooks';
import { TYPE, type Tone, type TypeVariant } from '../../themes';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        styles.text,
        TYPE[variant],
        { color: colors[tone] },
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
});
