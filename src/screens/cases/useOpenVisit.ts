import { useNavigation } from '@react-navigation/native';
import { useAttempt } from '../../components/visits';
import { useField } from '../../redux';

/** Opens the wizard on a case's draft, which it makes if there is none. */
export function useOpenVisit() {
  const navigation = useNavigation();
  const { drafts } = useField();
  const { attempt, busy } = useAttempt();

  async function open(caseId: string) {
    if (await attempt(drafts.start(caseId))) {
      navigation.navigate('Visit', { caseId });
    }
  }

  return { open, busy };
}
