import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeys } from '../../hooks';
import { SPACE } from '../../themes';
import { Text } from '../text';
import type { EvidenceFile } from './evidence-file';
import { EvidenceThumb } from './EvidenceThumb';
import { EvidenceViewer } from './EvidenceViewer';
import { useFileName } from './useFileName';

interface EvidenceGridProps {
  files: readonly EvidenceFile[];
  columns?: number;
  /** The key that opens the first file. */
  shortcut?: string;
  /** More about a file, under its name. */
  renderNote?: (file: EvidenceFile) => ReactNode;
}

/** Photos and documents as tiles, each of which opens full screen. */
export function EvidenceGrid({
  files,
  columns = 2,
  shortcut,
  renderNote,
}: EvidenceGridProps) {
  const { t } = useTranslation();
  const nameOf = useFileName(files);
  const [openId, setOpenId] = useState<string>();
  useKeys(shortcut ? { [shortcut]: () => setOpenId(files[0]?.id) } : {});

  return (
    <View style={styles.grid}>
      {files.map(file => (
        <View
          key={file.id}
          style={[styles.tile, { width: `${100 / columns}%` }]}
        >
          <EvidenceThumb
            file={file}
            label={t('review.file.open', { name: nameOf(file) })}
            onPress={() => setOpenId(file.id)}
            style={styles.picture}
          />
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {file.caption || nameOf(file)}
          </Text>
          {renderNote?.(file)}
        </View>
      ))}
      {openId !== undefined && (
        <EvidenceViewer
          files={files}
          startId={openId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  tile: { gap: SPACE.xs, padding: SPACE.xs },
  picture: { width: '100%', aspectRatio: 1 },
});
