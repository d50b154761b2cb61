import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row } from '../../../components';
import {
  EvidenceThumb,
  EvidenceViewer,
  type EvidenceFile,
} from '../../../components/evidence';
import { useFileName } from '../../../components/evidence/useFileName';
import { heldFile, useAttempt } from '../../../components/visits';
import { useConfirm } from '../../../hooks';
import { useField } from '../../../redux';
import type { VisitFile } from '../../../services';
import { SIZE, SPACE } from '../../../themes';

interface DraftFilesProps {
  visitId: string;
  files: readonly VisitFile[];
  /** The input that describes a file, beside its picture. */
  renderInput: (file: EvidenceFile, number: number) => ReactNode;
}

/** A draft's photos or documents, the newest first, each to be opened, described or deleted. */
export function DraftFiles({ visitId, files, renderInput }: DraftFilesProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { attachments } = useField();
  const { attempt } = useAttempt();
  const held = files.map(heldFile);
  const nameOf = useFileName(held);
  const [openId, setOpenId] = useState<string>();

  async function remove(file: EvidenceFile) {
    const agreed = await confirm({
      icon: Trash,
      title: t('visit.file.deleteTitle', { name: nameOf(file) }),
      message: t('visit.file.deleteMessage'),
      confirmLabel: t('visit.file.deleteConfirm'),
      danger: true,
    });
    if (agreed) {
      await attempt(attachments.remove(visitId, file.id));
    }
  }

  const rows = held.map((file, index) => (
    <Row key={file.id} style={styles.row}>
      <EvidenceThumb
        file={file}
        label={t('review.file.open', { name: nameOf(file) })}
        onPress={() => setOpenId(file.id)}
        style={styles.thumb}
      />
      <Column grow>{renderInput(file, index + 1)}</Column>
      <IconButton
        icon={Trash}
        tone="red"
        label={t('visit.file.delete', { name: nameOf(file) })}
        onPress={() => remove(file)}
      />
    </Row>
  ));

  return (
    <>
      {rows.reverse()}
      {openId !== undefined && (
        <EvidenceViewer
          files={held}
          startId={openId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACE.md },
  thumb: { width: SIZE.input, height: SIZE.input },
});
