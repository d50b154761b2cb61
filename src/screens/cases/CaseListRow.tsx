import { describeDistance, haversineM, pinOf } from '@doorproof/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { CaseCard, FlagChip, Section, Text } from '../../components';
import { useTerms } from '../../hooks';
import { SPACE } from '../../themes';
import type { CaseRow } from './useCaseRows';

interface CaseListRowProps {
  row: CaseRow;
}

// Each letter of a search makes the rows afresh, though most stay as they were.
const isSameRow = (one: CaseListRowProps, other: CaseListRowProps) =>
  shallowEqual(one.row, other.row);

export const CaseListRow = memo(function ListedRow({ row }: CaseListRowProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const navigation = useNavigation();

  if (row.type === 'heading') {
    return (
      <View style={styles.heading}>
        <Section
          title={terms(`status.${row.key}`)}
          aside={
            <Text variant="label" tone="muted">
              {row.count}
            </Text>
          }
        />
      </View>
    );
  }
  const { item, from } = row;
  const distanceM = from && haversineM(from, pinOf(item));
  return (
    <View style={styles.card}>
      <CaseCard
        item={item}
        note={
          distanceM === null
            ? undefined
            : t('cases.away', { distance: describeDistance(distanceM, terms) })
        }
        onPress={() => navigation.navigate('CaseDetail', { caseId: item.id })}
      >
        {item.status === 'submitted' &&
          item.flagCodes.map(code => <FlagChip key={code} code={code} />)}
      </CaseCard>
    </View>
  );
}, isSameRow);

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.xl },
  card: { paddingTop: SPACE.sm },
});
