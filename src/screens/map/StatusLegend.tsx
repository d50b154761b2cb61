import { OPEN_STATUSES, type Case, type CaseStatus } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text, Touchable } from '../../components';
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
    <ScrollView
      horizontal
      style={styles.strip}
      contentContainerStyle={styles.entries}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    width: '100%',
    maxWidth: WIDTH.readable,
    alignSelf: 'center',
  },
  entries: { flexGrow: 1 },
  entry: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 2,
  },
});
