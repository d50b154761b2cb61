import { OPEN_STATUSES, type Case, type CaseStatus } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../components';
import { useTerms, useTheme } from '../../hooks';
import { SPACE, STATUS_TONES, WIDTH } from '../../themes';

interface StatusLegendProps {
  cases: Case[];
  /** The one status that is shown, or null for all. */
  only: CaseStatus | null;
  onChange: (only: CaseStatus | null) => void;
}

/** The pins' colours with their counts. Pressing one shows that status alone. */
export function StatusLegend({ cases, only, onChange }: StatusLegendProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const { colors } = useTheme();
  const tallies = OPEN_STATUSES.map(status => ({
    status,
    number: cases.filter(item => item.status === status).length,
    chosen: status === only,
  })).filter(({ number }) => number > 0);

  return (
    <Row wrap gap="xs" align="stretch" style={styles.strip}>
      {tallies.map(({ status, number, chosen }) => (
        <Touchable
          key={status}
          role="checkbox"
          aria-checked={chosen}
          aria-label={t('map.cases.only', {
            status: terms(`status.${status}`),
            number,
          })}
          onPress={() => onChange(chosen ? null : status)}
          style={[
            styles.entry,
            { borderColor: colors[chosen ? STATUS_TONES[status] : 'page'] },
          ]}
        >
          <Text variant="heading" tone={STATUS_TONES[status]}>
            {number}
          </Text>
          <Text variant="caption" tone={chosen ? 'text' : 'muted'}>
            {terms(`status.${status}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: '100%',
    maxWidth: WIDTH.readable,
    alignSelf: 'center',
    paddingHorizontal: SPACE.xs,
  },
  entry: {
    flexGrow: 1,
    alignItems: 'center',
    paddingBottom: SPACE.xs,
    borderBottomWidth: 2,
  },
});
