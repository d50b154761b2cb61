import type { VisitFile } from '../../services';
import type { EvidenceFile } from '../evidence';

/** The source holds only what names the bytes, so that a new caption does not load them again. */
export function heldFile(file: VisitFile): EvidenceFile {
  const { storedAs, sizeBytes, mime } = file;
  return { ...file, source: { storedAs, sizeBytes, mime } };
}
