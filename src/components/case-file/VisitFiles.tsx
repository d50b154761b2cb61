import type { Attachment } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { KeyCap } from '../buttons';
import { EvidenceGrid, uploadedFile } from '../evidence';
import { Section } from '../layout';
import { Text } from '../text';

interface VisitFilesProps {
  attachments: readonly Attachment[];
  /** The files that the attempt before also had. Absent on a first attempt. */
  carriedIds?: readonly string[];
  shortcut?: string;
}

export function VisitFiles({
  attachments,
  carriedIds,
  shortcut,
}: VisitFilesProps) {
  const { t } = useTranslation();
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const documents = attachments.filter(({ kind }) => kind === 'document');

  return (
    <Section
      title={t('review.files.title')}
      aside={shortcut !== undefined && <KeyCap name={shortcut.toUpperCase()} />}
    >
      {attachments.length === 0 && (
        <Text variant="small" tone="muted">
          {t('review.files.none')}
        </Text>
      )}
      <EvidenceGrid
        files={[...photos, ...documents].map(uploadedFile)}
        columns={attachments.length > 2 ? 3 : 2}
        shortcut={shortcut}
        renderNote={({ id }) =>
          carriedIds && (
            <Text
              variant="caption"
              tone={carriedIds.includes(id) ? 'muted' : 'violet'}
            >
              {t(
                carriedIds.includes(id)
                  ? 'review.files.carried'
                  : 'review.answers.added',
              )}
            </Text>
          )
        }
      />
    </Section>
  );
}
