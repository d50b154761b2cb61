import type { Case } from '@doorproof/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CaseCard, Column, EmptyState, Screen } from '../../components';
import { CasePane } from '../../components/case-file';
import {
  AddCaseButtons,
  CaseCardList,
  CaseMarks,
  RefreshButton,
  SearchResults,
  WorkloadCard,
} from '../../components/case-lists';
import { useWide, type CaseSearch } from '../../hooks';
import { useGetTodayQuery } from '../../redux/queries/case-queries';
import { SPACE } from '../../themes';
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

  return (
    <View style={styles.split}>
      <View style={openId ? styles.beside : styles.alone}>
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
          <Column
            grow
            gap="md"
            style={[styles.list, wide && styles.clearOfFoot]}
          >
            <CaseToolbar listing={listing} roomy={roomy} />
            <SearchResults
              search={search}
              empty={<NoCases listing={listing} />}
            >
              {wide ? (
                <CaseTable listing={listing} openId={openId} onOpen={open} />
              ) : (
                <CaseCards search={search} onOpen={open} />
              )}
            </SearchResults>
          </Column>
        </Screen>
      </View>
      {openId !== undefined && (
        <CasePane
          caseId={openId}
          cases={search.cases}
          onOpen={open}
          onClose={() => navigation.navigate('Cases', listing.filters)}
        />
      )}
    </View>
  );
}

function CaseCards({
  search,
  onOpen,
}: {
  search: CaseSearch;
  onOpen: (item: Case) => void;
}) {
  const { data: today } = useGetTodayQuery({});
  return (
    <CaseCardList
      search={search}
      header={today && <WorkloadCard today={today} />}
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

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
  beside: { width: '42%' },
  list: { paddingHorizontal: SPACE.lg },
  clearOfFoot: { paddingBottom: SPACE.md },
});
