import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useTranslation } from 'react-i18next';
import { Banner, OfflineBanner } from '../../components';
import { useFailureText, useOnline } from '../../hooks';
import { selectCaseUnderWay, selectOutbox, useAppSelector } from '../../redux';
import type { ApiFailure } from '../../services';
import { useOpenVisit } from './useOpenVisit';

interface NoticesProps {
  /** Why the last refresh failed. */
  failure: ApiFailure | null;
}

/** What stands above the list of cases, the most pressing first. */
export function Notices({ failure }: NoticesProps) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const online = useOnline();
  return (
    <>
      <FailedVisits />
      <VisitUnderWay />
      <OfflineBanner message={t('cases.offline')} />
      {online && failure && (
        <Banner
          tone="amber"
          title={t('cases.stale')}
          message={failureText(failure)}
        />
      )}
    </>
  );
}

/** A failed visit is listed as Pending sync, though it will never go by itself. */
function FailedVisits() {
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

/** The way back in after the system has killed the app, as In progress is far down a day's list. */
function VisitUnderWay() {
  const { t } = useTranslation();
  const item = useAppSelector(selectCaseUnderWay);
  const { open } = useOpenVisit();
  return (
    item && (
      <Banner
        tone="green"
        icon={ClipboardPen}
        message={t('cases.underWay', { name: item.customerName })}
        action={{ label: t('cases.resume'), onPress: () => open(item.id) }}
      />
    )
  );
}
