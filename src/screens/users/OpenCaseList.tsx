import { useTranslation } from 'react-i18next';
import { Card, Loaded, Row, StatusChip, Text } from '../../components';
import type { OpenCases } from './useOpenCases';

const LISTED = 4;

export function OpenCaseList({ query, cases, more }: OpenCases) {
  const { t } = useTranslation();
  const count = cases.length;
  return (
    <Loaded query={query}>
      {() => (
        <Card quiet>
          <Text variant="label">
            {t(more ? 'users.open.over' : 'users.open.count', { count })}
          </Text>
          {cases.slice(0, LISTED).map(({ id, customerName, status }) => (
            <Row key={id} spread>
              <Text variant="small" numberOfLines={1}>
                {customerName}
              </Text>
              <StatusChip status={status} />
            </Row>
          ))}
          {count > LISTED && !more && (
            <Text variant="small" tone="muted">
              {t('users.open.others', { count: count - LISTED })}
            </Text>
          )}
        </Card>
      )}
    </Loaded>
  );
}
