import type { Case } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { Card, Loaded, Row, StatusChip, Text } from '../../components';
import type { Pages } from '../../hooks';

export interface OpenCaseListProps {
  open: Pages<Case>;
  /** How many there are, in words. */
  load: string;
}

const LISTED = 4;

export function OpenCaseList({
  open: { query, items },
  load,
}: OpenCaseListProps) {
  const { t } = useTranslation();
  const unlisted = items.length - LISTED;
  return (
    <Loaded query={query}>
      {() => (
        <Card quiet>
          <Text variant="label">{load}</Text>
          {items.slice(0, LISTED).map(({ id, customerName, status }) => (
            <Row key={id} spread>
              <Text variant="small" numberOfLines={1}>
                {customerName}
              </Text>
              <StatusChip status={status} />
            </Row>
          ))}
          {unlisted > 0 && !query.hasNextPage && (
            <Text variant="small" tone="muted">
              {t('users.open.others', { count: unlisted })}
            </Text>
          )}
        </Card>
      )}
    </Loaded>
  );
}
