import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDates, useTheme } from '../../hooks';
import { useKeys } from '../../hooks/useKeys';
import { SPACE } from '../../themes';
import { IconButton } from '../buttons';
import { Column, Row } from '../layout';
import { Text } from '../text';
import type { EvidenceFile } from './evidence-file';
import { FullFile } from './FullFile';
import { useFileName } from './useFileName';

interface EvidenceViewerProps {
  files: readonly EvidenceFile[];
  startId: string;
  onClose: () => void;
}

/** Fills the screen for as long as it is rendered. */
export function EvidenceViewer({
  files,
  startId,
  onClose,
}: EvidenceViewerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dates = useDates();
  const nameOf = useFileName(files);
  const [index, setIndex] = useState(() =>
    files.findIndex(({ id }) => id === startId),
  );
  const previous = () => setIndex((index + files.length - 1) % files.length);
  const next = () => setIndex((index + 1) % files.length);
  useKeys({ arrowleft: previous, arrowright: next }, 'dialog');

  const file = files[index];
  if (!file) {
    return null;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={nameOf(file)}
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
              {nameOf(file)}
            </Text>
            {file.takenAt !== undefined && (
              <Text variant="caption" tone="muted">
                {dates.dateTime(file.takenAt)}
              </Text>
            )}
          </Column>
        </Row>
        <Column grow>
          <FullFile key={file.id} file={file} label={nameOf(file)} />
        </Column>
        {file.caption ? (
          <Text variant="small" centred numberOfLines={4} style={styles.bar}>
            {file.caption}
          </Text>
        ) : null}
        {files.length > 1 && (
          <Row gap="lg" style={[styles.bar, styles.pager]}>
            <IconButton
              icon={ChevronLeft}
              label={t('review.file.previous')}
              onPress={previous}
            />
            <Text variant="label" tone="muted">
              {t('review.file.position', {
                number: index + 1,
                total: files.length,
              })}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={t('review.file.next')}
              onPress={next}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { padding: SPACE.sm },
  pager: { justifyContent: 'center' },
});
