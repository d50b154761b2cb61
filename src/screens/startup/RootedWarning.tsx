import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import {
  rootedWarningSet,
  selectSession,
  useAppDispatch,
  useAppSelector,
} from '../../redux';

export function RootedWarning() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { rootedWarning } = useAppSelector(selectSession);
  return (
    rootedWarning && (
      <Dialog
        icon={ShieldAlert}
        tone="amber"
        title={t('auth.rooted.title')}
        message={t('auth.rooted.message')}
        cancelLabel={t('auth.rooted.dismiss')}
        onClose={() => dispatch(rootedWarningSet(false))}
      />
    )
  );
}
