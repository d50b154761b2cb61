import { LIMITS, type Case } from '@doorproof/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components';
import { useCaseColumns } from '../../components/case-lists';
import { Table } from '../../components/tables';
import { BulkBar } from './BulkBar';
import type { CaseListing } from './useCaseListing';

interface CaseTableProps {
  listing: CaseListing;
  openId: string | undefined;
  onOpen: (item: Case) => void;
}

const NONE: ReadonlySet<string> = new Set();

export function CaseTable({
  listing: { search, filters, change },
  openId,
  onOpen,
}: CaseTableProps) {
  const { t } = useTranslation();
  const columns = useCaseColumns();
  const [keys, setKeys] = useState(NONE);
  // Only what is listed can be acted on, whatever was ticked under other filters.
  const selected = search.items.filter(({ id }) => keys.has(id));

  async function selectAllMatching() {
    const matching = await search.loadUpTo(LIMITS.changedAtOnce);
    setKeys(new Set(matching.map(({ id }) => id)));
  }

  return (
    <>
      <Column grow>
        <Table
          scroll
          scrollKey={search.searchKey}
          label={t('common.tabs.Cases')}
          columns={Object.values(columns)}
          rows={search.items}
          keyOf={({ id }) => id}
          currentKey={openId}
          onOpen={onOpen}
          sorting={{
            sort: filters.sort ?? 'createdAt',
            order: filters.order ?? 'desc',
          }}
          onSort={change}
          selection={{
            keys,
            onChange: setKeys,
            nameOf: item => item.customerName,
          }}
          onEndReached={search.loadMore}
        />
      </Column>
      {selected.length > 0 && (
        <BulkBar
          selected={selected}
          moreMatch={
            search.query.hasNextPage && selected.length === search.items.length
          }
          loading={search.query.isFetchingNextPage}
          onSelectAll={selectAllMatching}
          onClear={() => setKeys(NONE)}
        />
      )}
    </>
  );
}
