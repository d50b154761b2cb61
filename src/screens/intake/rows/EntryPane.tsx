import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, IconButton, LinkButton, Row, Text } from '../../../components';
import { isWaiting, type Entry } from '../entries';
import type { Intake } from '../useIntake';
import { CellEditor } from './CellEditor';
import { PinEditor } from './PinEditor';

interface EntryPaneProps {
  entry: Entry;
  intake: Intake;
  onTyped: (unsaved: boolean) => void;
  onClose?: () => unknown;
}

export function EntryPane({ entry, intake, onTyped, onClose }: EntryPaneProps) {
  const { t } = useTranslation();
  const { row, standing } = entry;
  return (
    <ScrollView>
      <Card>
        <Row spread>
          <Text variant="strong" role="heading">
            {t('intake.rows.line', { line: row.line })}
          </Text>
          <Row>
            {isWaiting(entry) && (
              <LinkButton
                label={t('intake.rows.leaveOut')}
                onPress={() => intake.reading.leaveOut(row.line)}
              />
            )}
            {onClose && (
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
              />
            )}
          </Row>
        </Row>
        {isWaiting(entry) && standing !== 'problem' && (
          <PinEditor
            entry={entry}
            onSettle={pin => intake.settle([{ ...entry, pin }])}
          />
        )}
        {standing === 'sent' ? (
          <Text tone="muted">{t('intake.rows.gone')}</Text>
        ) : (
          <CellEditor
            key={entry.key}
            row={row}
            reading={intake.reading}
            onTyped={onTyped}
          />
        )}
      </Card>
    </ScrollView>
  );
}
