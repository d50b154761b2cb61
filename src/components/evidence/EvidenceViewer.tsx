import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDates, useKeys } from '../../hooks';
import { SPACE } from '../../themes';
import { IconButton } from '../buttons';
import { Column, Row } from '../layout';
import { Text } from '../text';
import type { EvidenceFile } from './evidence-file';
import { FullFile } from './FullFile';
import { FullScreen } from './FullScreen';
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
    <FullScreen
      title={nameOf(file)}
      subtitle={file.takenAt && dates.dateTime(file.takenAt)}
      onClose={onClose}
    >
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
            label={t('common.previous')}
            onPress={previous}
          />
          <Text variant="label" tone="muted">
            {t('common.position', {
              number: index + 1,
              total: files.length,
            })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('common.next')}
            onPress={next}
          />
        </Row>
      )}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.sm },
  pager: { justifyContent: 'center' },
});
