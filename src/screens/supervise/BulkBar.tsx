import { isOpen, type Case } from '@doorproof/domain';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconButton, Row, Text } from '../../components';
import { ChangeCasesDialog, type CaseChange } from '../../components/case-file';

interface BulkBarProps {
  selected: readonly Case[];
  /** Every listed case is selected, but more match than are listed. */
  moreMatch: boolean;
  onClear: () => void;
}

const CHANGES = ['reassign', 'moveDueDate', 'cancel'] as const;

export function BulkBar({ selected, moreMatch, onClear }: BulkBarProps) {
  const { t } = useTranslation();
  const [change, setChange] = useState<CaseChange>();
  const caseIds = selected
    .filter(({ status }) => isOpen(status))
    .map(({ id }) => id);
  const closed = selected.length - caseIds.length;

  return (
    <Row wrap>
      <IconButton icon={X} label={t('desk.bulk.clear')} onPress={onClear} />
      <Column basis={220} role="status">
        <Text variant="strong">
          {t('desk.bulk.selected', { count: selected.length })}
        </Text>
        {moreMatch && (
          <Text variant="caption" tone="muted">
            {t('desk.bulk.more')}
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
            disabled={caseIds.length === 0}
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
