import { createContext, memo, useContext, type PropsWithChildren } from 'react';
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

const LargestScale = createContext<number | undefined>(undefined);

/** Large text grows only so far in a part that never scrolls, or it would crowd out the rest. */
export function Pinned({ children }: PropsWithChildren) {
  return <LargestScale value={1.3}>{children}</LargestScale>;
}

/** Lifts that limit for what scrolls but is opened from such a part. */
export function Unpinned({ children }: PropsWithChildren) {
  return <LargestScale value={undefined}>{children}</LargestScale>;
}

export const Text = memo(function ThemedText({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(LargestScale)}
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
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
});
