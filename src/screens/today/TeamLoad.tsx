import { HOUR_MS, type ApiReply } from '@doorproof/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Chip,
  Column,
  DetailRow,
  LinkButton,
  ProgressBar,
  Row,
  Section,
  Text,
} from '../../components';
import { Table, type TableColumn } from '../../components/tables';
import { useDates, usePlatform, useWide } from '../../hooks';
import { SPACE, type Tone } from '../../themes';

type Executive = ApiReply<'getToday'>['executives'][number];

interface TeamLoadProps {
  executives: readonly Executive[];
  onOpen: (executive: Executive) => void;
}

const PAGE = 50;
const LONG_SILENCE_MS = 12 * HOUR_MS;

const mostPressedFirst = (a: Executive, b: Executive) =>
  b.overdue - a.overdue || b.dueToday - a.dueToday || b.open - a.open;

export function TeamLoad({ executives, onOpen }: TeamLoadProps) {
  const { t } = useTranslation();
  const wide = useWide();
  const [shown, setShown] = useState(PAGE);
  const rows = [...executives].sort(mostPressedFirst).slice(0, shown);
  const columns = useColumns(
    Math.max(1, ...executives.map(({ open }) => open)),
  );

  return (
    <Section title={t('desk.team.title')}>
      {rows.length === 0 && (
        <Card quiet>
          <Text variant="small" tone="muted">
            {t('caseForm.noExecutives')}
          </Text>
        </Card>
      )}
      {wide && rows.length > 0 ? (
        <Table
          label={t('desk.team.title')}
          columns={columns}
          rows={rows}
          keyOf={({ id }) => id}
          onOpen={onOpen}
        />
      ) : (
        rows.map(executive => (
          <Card
            key={executive.id}
            title={executive.name}
            onPress={() => onOpen(executive)}
          >
            {columns.slice(1).map(({ title, cell }) => (
              <DetailRow key={title} label={title}>
                {cell(executive)}
              </DetailRow>
            ))}
          </Card>
        ))
      )}
      {executives.length > shown && (
        <LinkButton
          centred
          label={t('common.showMore')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}

function useColumns(heaviestLoad: number): TableColumn<Executive>[] {
  const { t } = useTranslation();
  return [
    {
      title: t('field.assigneeId'),
      width: 190,
      grow: 2,
      cell: ({ name }) => (
        <Row gap="md">
          <Avatar name={name} />
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
        </Row>
      ),
    },
    {
      title: t('desk.load.open'),
      width: 130,
      grow: 2,
      cell: ({ open }) => (
        <Row style={styles.load}>
          <Text variant="label" style={styles.figure}>
            {open}
          </Text>
          <Column grow aria-hidden>
            <ProgressBar
              label={t('desk.load.open')}
              value={open / heaviestLoad}
            />
          </Column>
        </Row>
      ),
    },
    {
      title: t('cases.summary.overdue'),
      width: 80,
      grow: 1,
      cell: ({ overdue }) => <Count value={overdue} tone="red" />,
    },
    {
      title: t('common.due.today'),
      width: 90,
      grow: 1,
      optional: true,
      cell: ({ dueToday }) => <Count value={dueToday} tone="text" />,
    },
    {
      title: t('desk.team.lastSync'),
      width: 130,
      grow: 1,
      cell: executive => <LastSync {...executive} />,
    },
    {
      title: t('desk.team.onPhone'),
      width: 150,
      cell: ({ unsentVisits: count }) =>
        count > 0 ? (
          <Chip
            icon={CloudUpload}
            tone="amber"
            label={t('desk.team.unsent', { count })}
          />
        ) : (
          <Text variant="small" tone="muted">
            {t('desk.team.noneUnsent')}
          </Text>
        ),
    },
  ];
}

function Count({ value, tone }: { value: number; tone: Tone }) {
  return (
    <Text variant="label" tone={value > 0 ? tone : 'muted'}>
      {value}
    </Text>
  );
}

/** A silent phone matters only while it has work to do. */
function LastSync({ lastSyncAt, open }: Executive) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const dates = useDates();
  const silent =
    lastSyncAt === null ||
    clock.now() - Date.parse(lastSyncAt) > LONG_SILENCE_MS;
  return (
    <Text variant="small" tone={silent && open > 0 ? 'amber' : 'muted'}>
      {lastSyncAt === null ? t('desk.team.never') : dates.ago(lastSyncAt)}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: SPACE.xxl, flexShrink: 0 },
  load: { minWidth: 100 },
});
