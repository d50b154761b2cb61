import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShort, useTheme } from '../../hooks';
import { RADIUS, SPACE, WIDTH, type Tone } from '../../themes';
import { Button } from '../buttons';
import { IconDisc } from '../icons';
import { Column } from '../layout';
import { Text } from '../text';

export interface DialogContent {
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
  children?: ReactNode;
}

interface DialogCardProps extends DialogContent {
  ref?: Ref<View>;
  hidden?: boolean;
}

export function DialogCard({
  ref,
  hidden,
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
  children,
}: DialogCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The icon would push a form's buttons out of sight.
  const cramped = useShort() && children;

  return (
    <View
      ref={ref}
      // Takes the first focus, so that a stray Enter destroys nothing.
      tabIndex={danger && !children ? -1 : undefined}
      style={[
        styles.card,
        hidden && styles.hidden,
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
          label={cancelLabel ?? t(onConfirm ? 'common.cancel' : 'common.close')}
          onPress={onClose}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    gap: SPACE.lg,
    marginVertical: SPACE.lg,
    padding: SPACE.xl,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
  hidden: { display: 'none' },
});
