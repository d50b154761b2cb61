import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Text } from '../../../components';
import { PinField, type PlacedPin } from '../../../components/maps';
import { pinKeyOf, type Entry } from '../entries';

interface PinEditorProps {
  entry: Entry;
  onSettle: (pin: PlacedPin) => void;
}

/** Stays mounted from one entry to the next, so that its map loads only once. */
export function PinEditor({ entry, onSettle }: PinEditorProps) {
  const { t } = useTranslation();
  const [moved, setMoved] = useState<{ key: string; pin: PlacedPin }>();
  const key = pinKeyOf(entry.row);
  const pin = moved?.key === key ? moved.pin : entry.pin;
  return (
    <>
      <Row wrap gap="md">
        <Column basis={180} gap="xs">
          <Text variant="label">{entry.row.case.address}</Text>
          {entry.foundAs !== undefined && (
            <Text variant="small" tone="muted">
              {t('intake.rows.foundAs', { place: entry.foundAs })}
            </Text>
          )}
        </Column>
        <Button
          compact
          label={t('intake.rows.usePin')}
          disabled={!pin || (entry.standing === 'ready' && pin === entry.pin)}
          onPress={() => pin && onSettle(pin)}
        />
      </Row>
      <PinField
        warned
        pin={pin}
        onPinChange={placed => setMoved({ key, pin: placed })}
      />
    </>
  );
}
