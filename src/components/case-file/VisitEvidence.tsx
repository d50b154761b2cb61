import {
  compareAttempts,
  pinOf,
  type CaseFile,
  type Verification,
} from '@doorproof/domain';
import { AnswersCard } from '../evidence';
import { Column, Row } from '../layout';
import { attemptBefore, fixOf } from './attempts';
import { CaptureCard } from './CaptureCard';
import { FlagList } from './FlagList';
import { MapPanel } from './MapPanel';
import { VisitFiles } from './VisitFiles';

interface VisitEvidenceProps {
  file: CaseFile;
  visit: Verification;
}

/** Two columns stand side by side where each can have this much. */
export const COLUMN_WIDTH = 290;

export function VisitEvidence({ file, visit }: VisitEvidenceProps) {
  const address = pinOf(file.case);
  const earlier = attemptBefore(file, visit);
  const changes = earlier && compareAttempts(earlier, visit);

  return (
    <Row wrap gap="lg" align="flex-start">
      <Column gap="lg" basis={COLUMN_WIDTH}>
        <MapPanel address={address} fix={fixOf(visit)} />
        <VisitFiles
          key={visit.id}
          attachments={visit.attachments}
          carriedIds={changes?.carriedFileIds}
          shortcut={
            visit.id === file.case.latestVerificationId ? 'v' : undefined
          }
        />
      </Column>
      <Column gap="md" basis={COLUMN_WIDTH}>
        <FlagList key={visit.id} visit={visit} address={address} />
        <AnswersCard answers={visit} earlier={earlier} />
        <CaptureCard visit={visit} fixCarriedOver={changes?.fixCarriedOver} />
      </Column>
    </Row>
  );
}
