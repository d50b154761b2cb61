import { pinOf, type CaseFile } from '@doorproof/domain';
import { Column, Row } from '../layout';
import { latestAttempt } from './attempts';
import { OtherCaseActions } from './CaseActions';
import { CaseDetailsCard } from './CaseDetailsCard';
import { CaseHeading } from './CaseHeading';
import { HistoryCard } from './HistoryCard';
import { MapPanel } from './MapPanel';
import { OtherVisits } from './OtherVisits';
import { COLUMN_WIDTH, VisitEvidence } from './VisitEvidence';

interface CaseFileBodyProps {
  file: CaseFile;
}

export function CaseFileBody({ file }: CaseFileBodyProps) {
  const visit = latestAttempt(file);
  return (
    <Column gap="lg">
      <CaseHeading item={file.case} />
      {visit ? (
        <VisitEvidence file={file} visit={visit} />
      ) : (
        <MapPanel address={pinOf(file.case)} />
      )}
      <OtherVisits file={file} />
      <Row wrap gap="lg" align="flex-start">
        <Column gap="lg" basis={COLUMN_WIDTH}>
          <CaseDetailsCard item={file.case} />
          <OtherCaseActions key={file.case.id} item={file.case} />
        </Column>
        <Column basis={COLUMN_WIDTH}>
          <HistoryCard events={file.events} />
        </Column>
      </Row>
    </Column>
  );
}
