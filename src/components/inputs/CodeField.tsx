import { LIMITS } from '@doorproof/domain';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useTheme } from '../../hooks';
import { RADIUS, SIZE, SPACE, TYPE } from '../../themes';
import { FieldFrame } from './FieldFrame';

interface CodeFieldProps {
  ref: Ref<OtpInputRef>;
  label: string;
  error?: string;
  onChange: (code: string) => void;
  onFilled: () => void;
}

export function CodeField({
  ref,
  label,
  error,
  onChange,
  onFilled,
}: CodeFieldProps) {
  const { colors } = useTheme();
  return (
    <FieldFrame label={label} labelHidden error={error}>
      <OtpInput
        ref={ref}
        type="numeric"
        numberOfDigits={LIMITS.code.digits}
        hideStick
        focusColor={colors.green}
        onTextChange={onChange}
        onFilled={onFilled}
        textInputProps={{ 'aria-label': label }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: {
            ...styles.box,
            backgroundColor: colors.input,
            borderColor: error ? colors.red : colors.outline,
          },
          focusedPinCodeContainerStyle: styles.focused,
          pinCodeTextStyle: { ...TYPE.title, color: colors.text },
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: SPACE.sm },
  box: {
    flex: 1,
    height: 'auto',
    minHeight: SIZE.input,
    borderRadius: RADIUS.sm,
  },
  focused: { borderWidth: 2 },
});
