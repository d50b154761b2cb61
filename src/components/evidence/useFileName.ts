import { useTranslation } from 'react-i18next';
import { useTerms } from '../../hooks';
import type { EvidenceFile } from './evidence-file';

/** Names a photo by its number among these files, and a document by its type. */
export function useFileName(files: readonly EvidenceFile[]) {
  const { t } = useTranslation();
  const terms = useTerms();
  const photos = files.filter(({ kind }) => kind === 'photo');

  return (file: EvidenceFile): string => {
    if (file.kind === 'photo') {
      const number = photos.findIndex(({ id }) => id === file.id) + 1;
      return t('review.file.photo', { number });
    }
    return file.docType && file.docType !== 'other'
      ? terms(`docType.${file.docType}`)
      : t('review.file.document');
  };
}
