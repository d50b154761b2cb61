import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row } from '../../../components';
import { EvidenceThumb, EvidenceViewer } from '../../../components/evidence';
import { useFileName } from '../../../components/evidence/useFileName';
import { heldFile, useAttempt } from '../../../components/visits';
import { useConfirm } from '../../../hooks';
import { useField } from '../../../redux';
import type { VisitFile } from '../../../services';
import { SIZE, SPACE } from '../../../themes';

export interface FileInputProps {
  visitId: string;
  file: VisitFile;
  /** Counts from 1. */
  number: number;
}

interface DraftFilesProps {
  visitId: string;
  files: readonly VisitFile[];
  /** The input that describes a file, beside its picture. */
  Input: ComponentType<FileInputProps>;
}

/** A draft's photos or documents, the newest first, each to be opened, described or deleted. */
export function DraftFiles({ files, ...shared }: DraftFilesProps) {
  const held = files.map(heldFile);
  const nameOf = useFileName(held);
  const [openId, setOpenId] = useState<string>();

  const rows = files.map((file, index) => (
    <FileRow
      key={file.id}
      {...shared}
      file={file}
      number={index + 1}
      name={nameOf(heldFile(file))}
      onOpen={setOpenId}
    />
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

interface FileRowProps extends FileInputProps, Pick<DraftFilesProps, 'Input'> {
  name: string;
  onOpen: (fileId: string) => void;
}

const FileRow = memo(function DraftFile({
  name,
  onOpen,
  Input,
  ...described
}: FileRowProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { attachments } = useField();
  const { attempt } = useAttempt();
  const { visitId, file } = described;

  async function remove() {
    const agreed = await confirm({
      icon: Trash,
      title: t('visit.file.deleteTitle', { name }),
      message: t('visit.file.deleteMessage'),
      confirmLabel: t('visit.file.deleteConfirm'),
      danger: true,
    });
    if (agreed) {
      await attempt(attachments.remove(visitId, file.id));
    }
  }

  return (
    <Row style={styles.row}>
      <EvidenceThumb
        file={heldFile(file)}
        label={t('review.file.open', { name })}
        onPress={() => onOpen(file.id)}
        style={styles.thumb}
      />
      <Column grow>
        <Input {...described} />
      </Column>
      <IconButton
        icon={Trash}
        tone="red"
        label={t('visit.file.delete', { name })}
        onPress={remove}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -SPACE.md },
  thumb: { width: SIZE.input, height: SIZE.input },
});
