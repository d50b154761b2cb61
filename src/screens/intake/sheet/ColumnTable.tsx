import { SHEET_FIELDS } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { Dropdown, Text } from '../../../components';
import { Table } from '../../../components/tables';
import { useColumnName } from '../useColumnName';
import type { Reading } from '../useReading';

interface ColumnTableProps {
  reading: Reading;
}

interface SheetColumn {
  index: number;
  example?: string;
}

const USES = ['unused', ...SHEET_FIELDS] as const;

/** Each column of the sheet, with an example, and what it is taken to hold. */
export function ColumnTable({ reading }: ColumnTableProps) {
  const { t } = useTranslation();
  const nameOf = useColumnName(reading.headings);
  const mapping = reading.settings.mapping ?? reading.mapping;
  const options = USES.map(value => ({
    value,
    label: t(`field.${value}`),
  }));
  const columns = reading.headings
    .map((heading, index) => ({
      index,
      heading,
      example: reading.rows.find(({ cells }) => cells[index]?.trim())?.cells[
        index
      ],
    }))
    .filter(({ heading, example }) => heading || example);

  const describe = ({ index, example }: SheetColumn) => (
    <>
      <Text variant="label">{nameOf(index)}</Text>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {example ?? t('intake.columns.empty')}
      </Text>
    </>
  );

  const chooser = ({ index }: SheetColumn) => (
    <Dropdown
      labelHidden
      label={nameOf(index)}
      options={options}
      value={mapping[index]}
      onChange={use =>
        reading.change({
          mapping: mapping.map((now, at) => (at === index ? use : now)),
        })
      }
    />
  );

  return (
    <Table
      label={t('intake.columns.title')}
      rows={columns}
      keyOf={({ index }) => String(index)}
      columns={[
        {
          title: t('intake.columns.column'),
          width: 160,
          grow: 1,
          cell: describe,
        },
        { title: t('intake.columns.holds'), width: 250, cell: chooser },
      ]}
    />
  );
}
