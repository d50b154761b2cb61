import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useConfirm, useLeaveGuard } from '../../hooks';
import { AllocateStep } from './allocate/AllocateStep';
import { isWaiting } from './entries';
import { RowsStep } from './rows/RowsStep';
import { SentStep } from './SentStep';
import { SheetStep } from './sheet/SheetStep';
import { useAllocationChoices } from './useAllocation';
import { useIntake } from './useIntake';
import type { OpenedSheet, SheetFile } from './useSheetFile';

interface SheetStepsProps {
  opened: OpenedSheet;
  sheetFile: SheetFile;
}

type Step = 'sheet' | 'rows' | 'allocate' | 'sent';

export function SheetSteps({ opened, sheetFile }: SheetStepsProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const intake = useIntake(opened.preview);
  const choices = useAllocationChoices();
  const [step, setStep] = useState<Step>('sheet');
  const to = (next: Step) => () => setStep(next);

  const waiting = intake.entries.filter(isWaiting).length;
  const question = {
    icon: FileSpreadsheet,
    danger: true,
    title: t('intake.leave.title'),
    message: t('intake.leave.message', { count: waiting }),
    confirmLabel: t('intake.leave.confirm'),
    cancelLabel: t('intake.leave.stay'),
  };
  useLeaveGuard(waiting > 0, question);

  async function close() {
    if (waiting === 0 || (await confirm(question))) sheetFile.close();
  }

  return (
    <Screen title={t(`intake.step.${step}`)} width="full" scroll={false}>
      {step === 'sheet' && (
        <SheetStep
          intake={intake}
          opened={opened}
          sheetFile={sheetFile}
          onBack={close}
          onNext={to('rows')}
        />
      )}
      {step === 'rows' && (
        <RowsStep
          intake={intake}
          onBack={to('sheet')}
          onNext={to('allocate')}
        />
      )}
      {step === 'allocate' && (
        <AllocateStep
          intake={intake}
          choices={choices}
          onBack={to('rows')}
          onNext={to('sent')}
        />
      )}
      {step === 'sent' && (
        <SentStep intake={intake} onBack={to('rows')} onNext={close} />
      )}
    </Screen>
  );
}
