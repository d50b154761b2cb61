import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Dropdown, EmptyState, Screen } from '../../components';
import { CasePane } from '../../components/case-file';
import {
  CaseCardList,
  RefreshButton,
  SearchResults,
  SubmittedCard,
} from '../../components/case-lists';
import { useFlagChoices } from '../../hooks';
import { SPACE } from '../../themes';
import type { TabProps } from '../../types/routes';
import { useReviewQueue } from './useReviewQueue';

export function ReviewScreen(props: TabProps<'Review'>) {
  const { t } = useTranslation();
  const flags = useFlagChoices();
  const { search, flag, filter, openId, open, moveOnFrom } =
    useReviewQueue(props);

  const empty = flag ? (
    <EmptyState
      icon={Flag}
      title={t('review.queue.noMatch.title')}
      message={t('review.queue.noMatch.message')}
      action={{
        label: t('review.queue.noMatch.action'),
        onPress: () => filter(undefined),
      }}
    />
  ) : (
    <EmptyState
      icon={CheckCheck}
      title={t('review.queue.empty.title')}
      message={t('review.queue.empty.message')}
    />
  );

  return (
    <View style={styles.split}>
      <View style={openId ? styles.beside : styles.alone}>
        <Screen
          title={t('common.tabs.Review')}
          width="full"
          scroll={false}
          actions={<RefreshButton busy={search.query.isFetching} />}
        >
          <Column grow gap="md" style={styles.list}>
            <Dropdown
              labelHidden
              icon={Flag}
              label={t('review.flags.label')}
              options={[
                { value: undefined, label: t('review.queue.all') },
                ...flags,
              ]}
              value={flag}
              onChange={filter}
            />
            <SearchResults search={search} empty={empty}>
              <CaseCardList
                search={search}
                currentId={openId}
                renderCard={item => (
                  <SubmittedCard
                    item={item}
                    selected={item.id === openId}
                    onPress={() => open(item)}
                  />
                )}
              />
            </SearchResults>
          </Column>
        </Screen>
      </View>
      {openId !== undefined && (
        <CasePane
          caseId={openId}
          cases={search.cases}
          onOpen={open}
          onDecided={moveOnFrom}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
  beside: { width: '22%', minWidth: 290 },
  list: { paddingHorizontal: SPACE.lg },
});
