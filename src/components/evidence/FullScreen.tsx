import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks';
import { SPACE } from '../../themes';
import { IconButton } from '../buttons';
import { Column, Row } from '../layout';
import { Text } from '../text';

interface FullScreenProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app for as long as it is rendered. */
export function FullScreen({
  title,
  subtitle,
  onClose,
  children,
}: FullScreenProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            backgroundColor: colors.page,
          },
        ]}
      >
        <Row style={styles.bar}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <Column grow aria-live="polite">
            <Text role="heading" aria-level={2} variant="strong">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            )}
          </Column>
        </Row>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { padding: SPACE.sm },
});
