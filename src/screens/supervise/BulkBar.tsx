import { isOpen, LIMITS, type Case } from '@doorproof/domain';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  IconButton,
  LinkButton,
  Row,
  Text,
} from '../../components';
import { ChangeCasesDialog, type CaseChange } from '../../components/case-file';
import { useNumbers } from '../../hooks';

interface BulkBarProps {
  selected: readonly Case[];
  /** Every listed case is selected, but more match than are listed. */
  moreMatch: boolean;
  loading: boolean;
  onSelectAll: () => unknown;
  onClear: () => void;
}

const CHANGES = ['reassign', 'moveDueDate', 'cancel'] as const;

export function BulkBar({
  selected,
  moreMatch,
  loading,
  onSelectAll,
  onClear,
}: BulkBarProps) {
  const { t } = useTranslation();
  const numbers = useNumbers();
  const [change, setChange] = useState<CaseChange>();
  const caseIds = selected
    .filter(({ status }) => isOpen(status))
    .map(({ id }) => id);
  const closed = selected.length - caseIds.length;
  const capped = selected.length >= LIMITS.changedAtOnce;

  return (
    <Row wrap>
      <IconButton
        icon={X}
        label={t('desk.bulk.clear')}
        busy={loading}
        onPress={onClear}
      />
      <Column basis={220} role="status">
        <Row wrap gap="lg">
          <Text variant="strong">
            {t('desk.bulk.selected', { count: selected.length })}
          </Text>
          {moreMatch && !capped && (
            <LinkButton
              label={t('desk.bulk.selectAll')}
              onPress={onSelectAll}
            />
          )}
        </Row>
        {moreMatch && capped && (
          <Text variant="caption" tone="muted">
            {t('desk.bulk.capped', {
              max: numbers.count(LIMITS.changedAtOnce),
            })}
          </Text>
        )}
        {closed > 0 && (
          <Text variant="caption" tone="amber">
            {t('desk.bulk.closed', { count: closed })}
          </Text>
        )}
      </Column>
      <Row wrap>
        {CHANGES.map(name => (
          <Button
            key={name}
            compact
            kind={name === 'cancel' ? 'danger' : 'outline'}
            label={t(`desk.change.${name}.label`)}
            disabled={caseIds.length === 0 || loading}
            onPress={() => setChange(name)}
          />
        ))}
      </Row>
      {change && (
        <ChangeCasesDialog
          change={change}
          caseIds={caseIds}
          onChanged={onClear}
          onClose={() => setChange(undefined)}
        />
      )}
    </Row>
  );
}
