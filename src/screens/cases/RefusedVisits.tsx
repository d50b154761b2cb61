import { useNavigation } from '@react-navigation/native';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Card, MenuRow } from '../../components';
import { useTerms } from '../../hooks';
import { selectOutbox, useAppSelector } from '../../redux';
import { SPACE } from '../../themes';

/** So that a case the executive has worked on never leaves the list without a word. */
export function RefusedVisits() {
  const terms = useTerms();
  const navigation = useNavigation();
  const refused = useAppSelector(
    state => selectOutbox(state).filter(item => item.refused),
    shallowEqual,
  );
  return (
    refused.length > 0 && (
      <Card quiet flush style={styles.refused}>
        {refused.map(({ visit }) => (
          <MenuRow
            key={visit.id}
            icon={ClipboardX}
            label={visit.case.customerName}
            detail={terms('error.case_not_assigned')}
            onPress={() =>
              navigation.navigate('CaseDetail', { caseId: visit.case.id })
            }
          />
        ))}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  refused: { marginTop: SPACE.xl },
});
