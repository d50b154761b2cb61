import { isOpen, type Case } from '@doorproof/domain';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useOutcomeToast } from '../../hooks';
import { useRuntime } from '../../redux';
import { useUpdateCaseMutation } from '../../redux/queries/case-queries';
import type { Action } from '../buttons';
import {
  CASE_CHANGES,
  ChangeCasesDialog,
  type CaseChange,
} from './ChangeCasesDialog';

interface CaseAction extends Action {
  icon: LucideIcon;
  danger?: boolean;
  busy?: boolean;
}

const DOWNLOADS = {
  caseReport: { icon: FileText, ending: 'report.pdf' },
  caseEvidence: { icon: FileArchive, ending: 'evidence.zip' },
};

function useDownload(
  { id, reference }: Case,
  route: keyof typeof DOWNLOADS,
): CaseAction {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const tell = useOutcomeToast();
  const [busy, setBusy] = useState(false);
  const { icon, ending } = DOWNLOADS[route];

  async function download() {
    setBusy(true);
    const fileName = `${reference.replace(/[^\w-]+/g, '_')}-${ending}`;
    tell(await api.share(route, { params: { id } }, fileName));
    setBusy(false);
  }

  return { icon, busy, label: t(`review.actions.${route}`), onPress: download };
}

function useCancel({ id, customerName, assigneeName }: Case): CaseAction {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const tell = useOutcomeToast();
  const [updateCase, { isLoading }] = useUpdateCaseMutation();

  async function cancel() {
    const agreed = await confirm({
      icon: Ban,
      danger: true,
      title: t('review.cancel.title', { name: customerName }),
      message: t('review.cancel.message', { executive: assigneeName }),
      confirmLabel: t('review.cancel.confirm'),
      cancelLabel: t('desk.change.leave'),
    });
    if (agreed) {
      tell(
        await updateCase({ params: { id }, body: { status: 'cancelled' } }),
        t('desk.change.cancel.done', { count: 1 }),
      );
    }
  }

  return {
    icon: Ban,
    danger: true,
    busy: isLoading,
    label: t('review.actions.cancel'),
    onPress: cancel,
  };
}

/** What the case's status allows besides review, the likeliest first. Render `dialog` beside them. */
export function useCaseActions(item: Case) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [change, setChange] = useState<CaseChange>();
  const cancel = useCancel(item);
  const report = useDownload(item, 'caseReport');
  const evidence = useDownload(item, 'caseEvidence');
  const downloads = item.latestVerificationId ? [report, evidence] : [];

  const changing = (name: CaseChange): CaseAction => ({
    icon: CASE_CHANGES[name].icon,
    danger: name === 'withdraw',
    label: t(`desk.change.${name}.label`),
    onPress: () => setChange(name),
  });
  const edit = {
    icon: Pencil,
    label: t('caseForm.editTitle'),
    onPress: () => navigation.navigate('CaseForm', { caseId: item.id }),
  };
  const verifyAgain = {
    icon: CopyPlus,
    label: t('review.actions.verifyAgain'),
    onPress: () => navigation.navigate('CaseForm', { copyOf: item.id }),
  };

  function allowed(): CaseAction[] {
    const moves = [changing('reassign'), changing('moveDueDate')];
    if (item.status === 'assigned') {
      return [edit, ...moves, ...downloads, cancel];
    }
    if (isOpen(item.status)) {
      return [...moves, ...downloads, changing('withdraw')];
    }
    return item.status === 'submitted'
      ? downloads
      : [...downloads, verifyAgain];
  }

  return {
    actions: allowed(),
    dialog: change && (
      <ChangeCasesDialog
        change={change}
        caseIds={[item.id]}
        onClose={() => setChange(undefined)}
      />
    ),
  };
}
