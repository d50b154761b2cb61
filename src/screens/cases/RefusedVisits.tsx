import { useNavigation } from '@react-navigation/native';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Card, MenuRow } from '../../components';
import { useTerms } from '../../hooks';
import { selectOutbox, useAppSelector } from '../../redux';
import { SPACE } from '../../themes';

/** A failed visit is listed as Pending sync, though it will never go by itself. */
export function FailedVisits() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(
    state => selectOutbox(state).filter(item => item.state === 'failed').length,
  );
  return (
    count > 0 && (
      <Banner
        tone="red"
        message={t('cases.failed', { count })}
        action={{
          label: t('cases.seeWhy'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Sync' }),
        }}
      />
    )
  );
}

/** So that a case the executive has worked on never leaves the list without a word. */
export function RefusedVisits() {
  const terms = useTerms();
  const navigation = useNavigation();
  const refused = useAppSelector(selectOutbox).filter(item => item.refused);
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
