import { MB, SHEET_LIMITS, type ReplyOf, type ROUTES } from '@doorproof/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText, usePlatform, useRefusedFields } from '../../hooks';
import type { ChosenFile } from '../../platform';
import { useRuntime } from '../../redux';

/** Which part of a workbook to read. */
interface Portion {
  tab?: string;
  hidden?: 'include';
}

export interface OpenedSheet {
  file: ChosenFile;
  preview: ReplyOf<typeof ROUTES.previewSheet>;
}

const EXTENSIONS = ['.csv', '.xlsx', '.xls', '.tsv', '.txt'];

/** Chooses a file and has the server read it. */
export function useSheetFile() {
  const { t } = useTranslation();
  const { desk } = usePlatform();
  const { api } = useRuntime();
  const failureText = useFailureText();
  const refusedFields = useRefusedFields();
  const [opened, setOpened] = useState<OpenedSheet>();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  /** Resolves to what went wrong, if anything. */
  async function upload(file: ChosenFile, form: Portion) {
    if (file.sizeBytes > SHEET_LIMITS.bytes) {
      return t('intake.choose.tooLarge', { max: SHEET_LIMITS.bytes / MB });
    }
    const { data, error } = await api.call('previewSheet', {
      form,
      file: { name: file.name, bytes: await file.read() },
    });
    if (error) {
      return refusedFields(error).file ?? failureText(error);
    }
    setOpened({ file, preview: data });
  }

  async function open(file: ChosenFile, portion: Portion = {}) {
    setBusy(true);
    setFailure(
      await upload(file, portion).catch(() => t('intake.choose.unreadable')),
    );
    setBusy(false);
  }

  async function choose() {
    const file = await desk?.chooseFile(EXTENSIONS);
    if (file) await open(file);
  }

  return {
    opened,
    busy,
    failure,
    choose,
    open,
    close: () => setOpened(undefined),
  };
}

export type SheetFile = ReturnType<typeof useSheetFile>;
