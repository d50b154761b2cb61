import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../redux';
import { serverApi } from '../../redux/queries/server-api';
import { IconButton } from '../buttons';

/** Asks again for every list, count and case in view, so that they agree. */
export function RefreshButton({ busy }: { busy: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon={RefreshCw}
      label={t('common.refresh')}
      busy={busy}
      onPress={() => dispatch(serverApi.util.invalidateTags(['Case', 'User']))}
    />
  );
}
