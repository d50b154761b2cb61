import { pinOf, type Case } from '@doorproof/domain';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner, EmptyState, Screen, Section } from '../../components';
import {
  CaptureMap,
  Delivery,
  ReferralNote,
  useOutboxItem,
  VisitSummary,
} from '../../components/visits';
import {
  selectCanStart,
  selectFinishedVisit,
  selectShownCase,
  useAppSelector,
} from '../../redux';
import { SPACE } from '../../themes';
import type { StackProps } from '../../types/routes';
import { CaseStanding } from './CaseStanding';
import { CustomerCard } from './CustomerCard';
import { StartVisit } from './StartVisit';

export function CaseDetailScreen({ route }: StackProps<'CaseDetail'>) {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const listed = useAppSelector(state => selectShownCase(state, caseId));
  const canStart = useAppSelector(state => selectCanStart(state, caseId));
  const finished = useAppSelector(state => selectFinishedVisit(state, caseId));
  const outgoing = useOutboxItem(finished);
  const item = listed ?? finished?.case;
  const gone = {
    icon: ClipboardX,
    title: t('cases.detail.goneTitle'),
    message: t('cases.detail.goneMessage'),
  };

  if (!item) {
    return (
      <Screen title={t('common.case')}>
        <EmptyState tone="muted" {...gone} />
      </Screen>
    );
  }
  return (
    <Screen
      title={item.reference}
      footer={canStart && <StartVisit item={item} />}
    >
      <View style={[styles.map, { height: height / 3 }]}>
        <CaptureMap still address={pinOf(item)} capture={finished?.record} />
      </View>
      {outgoing && !canStart && <Delivery item={outgoing} />}
      {listed ? <CaseNotes item={listed} /> : !outgoing && <Banner {...gone} />}
      <CustomerCard item={item}>
        {listed && <CaseStanding item={listed} />}
      </CustomerCard>
      {finished && (
        <Section title={t('cases.detail.yourVisit')}>
          <VisitSummary visit={finished} />
        </Section>
      )}
    </Screen>
  );
}

function CaseNotes({ item }: { item: Case }) {
  const { t } = useTranslation();
  if (item.status === 'submitted') {
    return <Banner tone="green" message={t('cases.detail.inReview')} />;
  }
  return (
    <>
      <ReferralNote note={item.reviewNote} />
      {item.instructions !== null && (
        <Banner title={t('field.instructions')} message={item.instructions} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { marginTop: -SPACE.lg, marginHorizontal: -SPACE.lg },
});
