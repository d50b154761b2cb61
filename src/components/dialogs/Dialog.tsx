import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDiscardQuestion, useTheme } from '../../hooks';
import { RADIUS, SIZE, SPACE, WIDTH, type Tone } from '../../themes';
import { Button } from '../buttons';
import { IconDisc } from '../icons';
import { Column } from '../layout';
import { Text } from '../text';

interface DialogProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  danger?: boolean;
  /** With no confirm button, the dialog is a notice. */
  confirmLabel?: string;
  onConfirm?: () => unknown;
  busy?: boolean;
  cancelLabel?: string;
  onClose: () => void;
  /** Its fields hold typed text, so closing asks first. */
  unsaved?: boolean;
  children?: ReactNode;
}

// Below this height, the icon would push a form's buttons out of sight.
const SHORT_SCREEN = 760;

// In a browser the keys go to what lies beneath until the fade has ended.
const ENTRANCE = Platform.OS === 'web' ? 'none' : 'fade';

/** Open for as long as it is rendered. */
export function Dialog({
  icon,
  danger,
  tone = danger ? 'red' : 'green',
  title,
  message,
  confirmLabel,
  onConfirm,
  busy,
  cancelLabel,
  onClose,
  unsaved,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const discardQuestion = useDiscardQuestion();
  const [asking, setAsking] = useState(false);
  const cramped = useWindowDimensions().height < SHORT_SCREEN && children;
  const close = unsaved ? () => setAsking(true) : onClose;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : ENTRANCE}
      onRequestClose={close}
    >
      <KeyboardAwareScrollView
        bottomOffset={SIZE.button + SPACE.huge}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[
          styles.scrim,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View
          // Takes the first focus, so that a stray Enter destroys nothing.
          tabIndex={danger && !children ? -1 : undefined}
          style={[
            styles.dialog,
            {
              maxWidth: children ? WIDTH.narrow : WIDTH.dialog,
              backgroundColor: colors.card,
              borderColor: colors.separator,
            },
          ]}
        >
          {!cramped && (
            <Column align="center">
              <IconDisc icon={icon} tone={tone} />
            </Column>
          )}
          <Column gap="xs">
            <Text role="heading" aria-level={2} variant="heading" centred>
              {title}
            </Text>
            {message ? (
              <Text variant="small" tone="muted" centred>
                {message}
              </Text>
            ) : null}
          </Column>
          {children}
          <Column gap="sm">
            {confirmLabel !== undefined && onConfirm && (
              <Button
                kind={danger ? 'danger' : 'primary'}
                label={confirmLabel}
                busy={busy}
                onPress={onConfirm}
              />
            )}
            <Button
              kind="outline"
              label={
                cancelLabel ?? t(onConfirm ? 'common.cancel' : 'common.close')
              }
              onPress={close}
            />
          </Column>
        </View>
      </KeyboardAwareScrollView>
      {/* iOS shows a second modal only when it is nested in the first. */}
      {asking && (
        <Dialog
          {...discardQuestion}
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  dialog: {
    width: '100%',
    gap: SPACE.lg,
    marginVertical: SPACE.lg,
    padding: SPACE.xl,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
});
