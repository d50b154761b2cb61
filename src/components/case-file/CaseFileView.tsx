import type { Case } from '@doorproof/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../hooks';
import { StaleBanner } from '../feedback';
import { Screen } from '../layout';
import { Loaded } from '../states';
import { latestAttempt } from './attempts';
import { MainCaseAction } from './CaseActions';
import { CaseFileBody } from './CaseFileBody';
import { DecisionBar } from './DecisionBar';
import { useCaseFile } from './useCaseFile';

interface CaseFileViewProps {
  caseId: string;
  headerActions?: ReactNode;
  onDecided?: (decided: Case) => void;
}

/** All that is known of a case, and all that can be done with it. A screen, or the pane beside a list. */
export function CaseFileView({
  caseId,
  headerActions,
  onDecided,
}: CaseFileViewProps) {
  const { t } = useTranslation();
  const { desk } = usePlatform();
  const top = useRef<View>(null);
  const query = useCaseFile(caseId);
  const file = query.currentData;
  const awaitingReview =
    file?.case.status === 'submitted' && latestAttempt(file);

  // Each case then starts at its top, keys scroll it, and Tab need not walk a whole list to reach it.
  useEffect(() => top.current?.focus(), [caseId]);

  return (
    <Screen
      width="full"
      title={file?.case.customerName ?? t('common.case')}
      actions={headerActions}
      // At the desk the focus scrolls instead, which spares the map from loading again.
      scrollKey={desk ? undefined : caseId}
      onRefresh={query.refetch}
      footer={
        file &&
        (awaitingReview ? (
          <DecisionBar
            key={awaitingReview.id}
            item={file.case}
            visit={awaitingReview}
            onDecided={onDecided}
          />
        ) : (
          <MainCaseAction key={caseId} item={file.case} />
        ))
      }
    >
      {desk && <View key={caseId} ref={top} tabIndex={-1} style={styles.top} />}
      {file && <StaleBanner query={query} />}
      <Loaded query={query}>{loaded => <CaseFileBody file={loaded} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0 },
});
