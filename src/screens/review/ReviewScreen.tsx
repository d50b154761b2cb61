import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  Dropdown,
  EmptyState,
  ListWithPane,
  PagedList,
  RefreshButton,
  Screen,
} from '../../components';
import { CasePane } from '../../components/case-file';
import { useFlagChoices } from '../../hooks';
import type { TabProps } from '../../types/routes';
import { SubmittedCard } from './SubmittedCard';
import { useReviewQueue } from './useReviewQueue';

export function ReviewScreen(props: TabProps<'Review'>) {
  const { t } = useTranslation();
  const flags = useFlagChoices();
  const { search, flag, filter, openId, open, moveOnFrom } =
    useReviewQueue(props);

  const flagFilter = (
    <Dropdown
      labelHidden
      icon={Flag}
      label={t('review.flags.label')}
      options={[{ value: undefined, label: t('review.queue.all') }, ...flags]}
      value={flag}
      onChange={filter}
    />
  );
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
  const pane = openId !== undefined && (
    <CasePane
      caseId={openId}
      cases={search.items}
      onOpen={open}
      onDecided={moveOnFrom}
    />
  );

  return (
    <ListWithPane pane={pane} listWidth="22%">
      <Screen
        title={t('common.tabs.Review')}
        width="full"
        scroll={false}
        actions={<RefreshButton busy={search.query.isFetching} />}
      >
        <PagedList pages={search} toolbar={flagFilter} empty={empty}>
          <CardList
            pages={search}
            currentId={openId}
            renderCard={item => (
              <SubmittedCard
                item={item}
                selected={item.id === openId}
                onPress={() => open(item)}
              />
            )}
          />
        </PagedList>
      </Screen>
    </ListWithPane>
  );
}
