import type { Case } from '@doorproof/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  CaseCard,
  EmptyState,
  ListWithPane,
  PagedList,
  RefreshButton,
  Screen,
} from '../../components';
import { CasePane } from '../../components/case-file';
import {
  AddCaseButtons,
  CaseMarks,
  WorkloadCard,
} from '../../components/case-lists';
import { useKeys, useWide } from '../../hooks';
import { useGetTodayQuery } from '../../redux/queries/case-queries';
import type { TabProps } from '../../types/routes';
import { CaseTable } from './CaseTable';
import { CaseToolbar } from './CaseToolbar';
import { useCaseListing, type CaseListing } from './useCaseListing';

export function AllCasesScreen({ route, navigation }: TabProps<'Cases'>) {
  const { t } = useTranslation();
  const wide = useWide();
  const listing = useCaseListing({ route, navigation });
  const { search } = listing;
  const openId = wide ? route.params?.open : undefined;
  const roomy = wide && openId === undefined;

  function open({ id }: Case) {
    if (!wide) {
      navigation.navigate('CaseFile', { caseId: id });
    } else if (openId === undefined) {
      // A step of its own, so that Back closes the pane.
      navigation.navigate('Cases', { ...listing.filters, open: id });
    } else {
      navigation.setParams({ open: id });
    }
  }

  const [first] = search.items;
  useKeys({ n: roomy && first ? () => open(first) : undefined });

  const pane = openId !== undefined && (
    <CasePane
      caseId={openId}
      cases={search.items}
      onOpen={open}
      onClose={() => navigation.navigate('Cases', listing.filters)}
    />
  );

  return (
    <ListWithPane pane={pane} listWidth="38%">
      <Screen
        title={t('common.tabs.Cases')}
        width="full"
        scroll={false}
        actions={
          <>
            <RefreshButton busy={search.query.isFetching} />
            {roomy && <AddCaseButtons />}
          </>
        }
        footer={!wide && <AddCaseButtons />}
      >
        <PagedList
          pages={search}
          toolbar={<CaseToolbar listing={listing} roomy={roomy} />}
          empty={<NoCases listing={listing} />}
        >
          {wide ? (
            <CaseTable listing={listing} openId={openId} onOpen={open} />
          ) : (
            <CaseCards listing={listing} onOpen={open} />
          )}
        </PagedList>
      </Screen>
    </ListWithPane>
  );
}

function CaseCards({
  listing,
  onOpen,
}: {
  listing: CaseListing;
  onOpen: (item: Case) => void;
}) {
  const { data: today } = useGetTodayQuery({});
  return (
    <CardList
      pages={listing.search}
      // With the keyboard open, the figures would leave no room for the matches.
      header={
        today && !listing.text ? <WorkloadCard today={today} /> : undefined
      }
      renderCard={item => (
        <CaseCard
          item={item}
          note={item.assigneeName}
          onPress={() => onOpen(item)}
        >
          <CaseMarks item={item} />
        </CaseCard>
      )}
    />
  );
}

function NoCases({ listing }: { listing: CaseListing }) {
  const { t } = useTranslation();
  return listing.narrowed ? (
    <EmptyState
      icon={SearchX}
      title={t('cases.noMatch.title')}
      message={t('desk.cases.noMatch.message')}
      action={{ label: t('desk.cases.noMatch.action'), onPress: listing.clear }}
    />
  ) : (
    <EmptyState
      icon={DoorOpen}
      title={t('desk.cases.empty.title')}
      message={t('desk.cases.empty.message')}
    />
  );
}
