import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../hooks';
import { SPACE, TYPE } from '../../themes';
import { IconButton } from '../buttons';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputBox } from './InputBox';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  ref?: Ref<TextInput>;
  value: string;
  onChange: (text: string) => void;
  icon?: LucideIcon;
  /** Hides the text, with a button that reveals it. */
  secret?: boolean;
  /** An icon button at the far end. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelHidden,
  optional,
  hint,
  error,
  icon,
  secret,
  trailing,
  onChange,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const button = secret ? (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      tone="muted"
      label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  ) : (
    trailing
  );

  return (
    <FieldFrame {...{ label, labelHidden, optional, hint, error, noteId }}>
      <InputBox
        icon={icon}
        active={focused}
        invalid={Boolean(error)}
        compact={labelHidden}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          // A browser reads the first, and a phone the second.
          aria-describedby={noteId}
          accessibilityHint={error ?? hint}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          {...(secret && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { color: colors.text },
          ]}
        />
        {button && <View style={styles.button}>{button}</View>}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACE.sm,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    paddingVertical: SPACE.md,
    verticalAlign: 'top',
  },
  button: { marginRight: -SPACE.md, marginVertical: -1 },
});
