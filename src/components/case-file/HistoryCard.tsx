import type { AuditEvent } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates, useTerms, useTheme } from '../../hooks';
import { RADIUS, SPACE, STATUS_TONES } from '../../themes';
import { Card } from '../cards';
import { Column, Row } from '../layout';
import { Text } from '../text';

interface HistoryCardProps {
  events: readonly AuditEvent[];
}

export function HistoryCard({ events }: HistoryCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const terms = useTerms();
  const dates = useDates();

  return (
    <Card title={t('review.case.history')}>
      <Column role="list" gap="md">
        {events.map(event => (
          <Row key={event.id} role="listitem" gap="md" align="flex-start">
            <View
              style={[
                styles.dot,
                { backgroundColor: colors[STATUS_TONES[event.toStatus]] },
              ]}
            />
            <Column grow>
              <Text variant="label">{terms(`action.${event.action}`)}</Text>
              <Text variant="caption" tone="muted">
                {event.actorName} · {dates.dateTime(event.at)}
              </Text>
              {event.note !== null && (
                <Text selectable variant="small">
                  {event.note}
                </Text>
              )}
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: SPACE.md,
    height: SPACE.md,
    marginTop: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
