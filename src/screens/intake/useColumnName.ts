import { columnLetter } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';

/** Names a column as the spreadsheet shows it: by its letter and its heading. */
export function useColumnName(headings: readonly string[]) {
  const { t } = useTranslation();
  return (index: number) =>
    t(headings[index] ? 'intake.columns.named' : 'intake.columns.unnamed', {
      letter: columnLetter(index),
      heading: headings[index],
    });
}
