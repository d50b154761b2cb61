import type { ApiRequest, Case } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { Card, LinkButton, Loaded, Section, Text } from '../../components';
import { Table, type TableColumn } from '../../components/tables';
import { useCaseSearch } from '../../hooks';

interface ShortlistProps {
  title: string;
  /** What to say when there is no such case. */
  none: string;
  query: ApiRequest<'searchCases'>['query'];
  columns: readonly TableColumn<Case, string>[];
  /** Goes to the whole list, with that case open. */
  onOpen: (caseId?: string) => void;
}

const SHOWN = 4;

/** The few cases of a list that have waited longest. */
export function Shortlist({
  title,
  none,
  query,
  columns,
  onOpen,
}: ShortlistProps) {
  const { t } = useTranslation();
  const search = useCaseSearch({ ...query, order: 'asc', limit: SHOWN });

  return (
    <Section
      title={title}
      aside={<LinkButton label={t('desk.today.seeAll')} onPress={onOpen} />}
    >
      <Loaded query={search.query}>
        {() =>
          search.items.length === 0 ? (
            <Card quiet>
              <Text variant="small" tone="muted">
                {none}
              </Text>
            </Card>
          ) : (
            <Table
              label={title}
              columns={columns}
              rows={search.items}
              keyOf={({ id }) => id}
              onOpen={({ id }) => onOpen(id)}
            />
          )
        }
      </Loaded>
    </Section>
  );
}
