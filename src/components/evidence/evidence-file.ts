import type { Attachment, ListedFile } from '@doorproof/domain';
import type { EvidenceSource } from '../../redux';

/** A photo or a document, wherever its bytes are. */
export interface EvidenceFile
  extends
    Pick<ListedFile, 'id' | 'kind' | 'mime'>,
    Partial<Pick<ListedFile, 'docType' | 'caption' | 'takenAt'>> {
  /** Null while the bytes are still on their way to the server. */
  source: EvidenceSource | null;
}

export const uploadedFile = (attachment: Attachment): EvidenceFile => ({
  ...attachment,
  source:
    attachment.remoteHandle === null
      ? null
      : { remoteHandle: attachment.remoteHandle },
});

/** What a small picture of the file is drawn from. A PDF has none. */
export function thumbSourceOf({
  source,
  mime,
}: EvidenceFile): EvidenceSource | null {
  if (source === null || mime === 'application/pdf') {
    return null;
  }
  return 'remoteHandle' in source ? { ...source, size: 'thumb' } : source;
}
