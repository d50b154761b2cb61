import type { Figures, ReportRange } from '@doorproof/domain';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  Dialog,
  FormFailure,
  LoadingState,
  MenuRow,
} from '../../components';
import { useDates, useNumbers, usePlatform } from '../../hooks';
import { useExports } from './useExports';

interface ExportDialogProps {
  range: ReportRange;
  figures: Figures;
  onClose: () => void;
}

export function ExportDialog({
  range,
  figures: { total, byStatus },
  onClose,
}: ExportDialogProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const numbers = useNumbers();
  const way = usePlatform().desk ? 'download' : 'share';
  const { busy, failure, tooLargeForMail, mail, download } = useExports(
    range,
    total,
    onClose,
  );
  const csv = {
    label: t(`reports.export.${way}.csv`),
    onPress: () => download('exportCsv'),
  };

  return (
    <Dialog
      icon={Share}
      title={t('reports.export.title', {
        count: total,
        figure: numbers.count(total),
      })}
      message={`${range.client ?? t('reports.allClients')} · ${dates.range(range.from, range.to)}`}
      onClose={onClose}
    >
      {busy ? (
        <LoadingState message={t('reports.export.preparing')} />
      ) : (
        <Card quiet flush>
          <MenuRow
            icon={Mail}
            label={t('reports.export.mail')}
            onPress={mail}
          />
          <MenuRow icon={FileText} {...csv} />
          <MenuRow
            icon={FileSpreadsheet}
            label={t(`reports.export.${way}.sheet`)}
            onPress={() => download('exportSheet')}
          />
          <MenuRow
            icon={FileArchive}
            label={t(`reports.export.${way}.zip`)}
            detail={t('reports.export.approved', { count: byStatus.approved })}
            disabled={byStatus.approved === 0}
            onPress={() => download('approvedReports')}
          />
        </Card>
      )}
      {tooLargeForMail && (
        <Banner
          tone="amber"
          message={t('reports.export.tooLarge')}
          action={csv}
        />
      )}
      <FormFailure message={failure} />
    </Dialog>
  );
}
