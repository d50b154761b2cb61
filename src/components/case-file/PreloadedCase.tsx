import { useEvidenceUri, type EvidenceSource } from '../../redux';
import { thumbSourceOf, uploadedFile } from '../evidence';
import { latestAttempt } from './attempts';
import { useCaseFile } from './useCaseFile';

/** Draws nothing, and keeps a case and its thumbnails in the cache so that it opens at once. */
export function PreloadedCase({ caseId }: { caseId: string }) {
  const { currentData: file } = useCaseFile(caseId);
  const visit = file && latestAttempt(file);
  return visit?.attachments.map(attachment => (
    <PreloadedThumb
      key={attachment.id}
      source={thumbSourceOf(uploadedFile(attachment))}
    />
  ));
}

function PreloadedThumb({ source }: { source: EvidenceSource | null }) {
  useEvidenceUri(source);
  return null;
}
