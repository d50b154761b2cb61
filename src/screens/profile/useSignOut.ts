import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useConfirm, useOnline } from '../../hooks';
import {
  selectDraftCount,
  selectUnsentCount,
  useAppSelector,
  useRuntime,
} from '../../redux';

function useSignOutWarning() {
  const { t } = useTranslation();
  const online = useOnline();
  const unsent = useAppSelector(selectUnsentCount);
  const drafts = useAppSelector(selectDraftCount);
  const message = t('profile.unsent.message');

  if (unsent > 0) {
    return { title: t('profile.unsent.visits', { count: unsent }), message };
  }
  if (drafts > 0) {
    return { title: t('profile.unsent.drafts', { count: drafts }), message };
  }
  return online
    ? null
    : {
        title: t('common.offline.title'),
        message: t('profile.offlineSignOut'),
      };
}

/** Signs out, and asks first when that would strand work or the user. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const confirm = useConfirm();
  const warning = useSignOutWarning();

  return async () => {
    const agreed =
      !warning ||
      (await confirm({
        ...warning,
        icon: CloudOff,
        danger: true,
        confirmLabel: t('profile.unsent.confirm'),
        cancelLabel: t('profile.unsent.stay'),
      }));
    if (agreed) {
      await session.signOut();
    }
  };
}
