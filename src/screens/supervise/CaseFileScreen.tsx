import { CaseFileView } from '../../components/case-file';
import type { StackProps } from '../../types/routes';

export function CaseFileScreen({ route, navigation }: StackProps<'CaseFile'>) {
  return (
    <CaseFileView
      caseId={route.params.caseId}
      onDecided={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
