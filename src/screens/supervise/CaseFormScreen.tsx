import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState, Screen } from '../../components';
import { useGetCaseQuery } from '../../redux/queries/case-queries';
import type { StackProps } from '../../types/routes';
import { CaseForm } from './CaseForm';

export function CaseFormScreen({ route }: StackProps<'CaseForm'>) {
  const { t } = useTranslation();
  const { caseId, copyOf } = route.params ?? {};
  const id = caseId ?? copyOf;
  const query = useGetCaseQuery(id ? { params: { id } } : skipToken);
  const source = query.currentData?.case;
  const title = t(caseId ? 'caseForm.editTitle' : 'caseForm.newTitle');

  if (id && !source) {
    return (
      <Screen title={title}>
        {query.error ? (
          <ErrorState failure={query.error} onRetry={query.refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <CaseForm title={title} source={source} editing={caseId !== undefined} />
  );
}
