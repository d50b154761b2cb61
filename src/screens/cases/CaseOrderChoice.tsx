import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components';
import { LocationBlocked } from '../../components/visits';
import { selectLocationBlocker, useAppSelector } from '../../redux';
import type { useCaseOrder } from './useCaseOrder';

const SORTS = ['due', 'nearest'] as const;

export function CaseOrderChoice({
  sort,
  choose,
  from,
}: ReturnType<typeof useCaseOrder>) {
  const { t } = useTranslation();
  const blocker = useAppSelector(selectLocationBlocker);
  const locating = sort === 'nearest' && from === null;
  return (
    <>
      <ChoiceChips
        labelHidden
        label={t('cases.sort.label')}
        options={SORTS.map(value => ({
          value,
          label: t(`cases.sort.${value}`),
        }))}
        value={sort}
        onChange={choose}
        hint={locating && !blocker ? t('cases.locating') : undefined}
      />
      {locating && blocker && <LocationBlocked blocker={blocker} />}
    </>
  );
}
