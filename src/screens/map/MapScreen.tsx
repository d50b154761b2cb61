import { isOpen, supervises } from '@doorproof/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components';
import { useOnline } from '../../hooks';
import { selectShownCases, selectUser, useAppSelector } from '../../redux';
import { OpenCasesMap } from './OpenCasesMap';
import { useAgencyCases } from './useAgencyCases';

export function MapScreen() {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  return (
    <Screen title={t('common.tabs.Map')} scroll={false} width="full">
      {user && supervises(user.role) ? <AgencyCases /> : <OwnCases />}
    </Screen>
  );
}

function OwnCases() {
  const navigation = useNavigation();
  const shown = useAppSelector(selectShownCases);
  const cases = useMemo(
    () => shown.filter(item => isOpen(item.status)),
    [shown],
  );
  return (
    <OpenCasesMap
      cases={cases}
      onOpen={caseId => navigation.navigate('CaseDetail', { caseId })}
    />
  );
}

function AgencyCases() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { query, cases, capped } = useAgencyCases();
  const limit = capped
    ? t('map.cases.capped', { number: cases.length })
    : undefined;
  return (
    <Loaded query={query}>
      {() => (
        <OpenCasesMap
          cases={cases}
          note={online ? limit : t('common.offline.banner')}
          onOpen={caseId => navigation.navigate('CaseFile', { caseId })}
        />
      )}
    </Loaded>
  );
}
