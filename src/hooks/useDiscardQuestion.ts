import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useTranslation } from 'react-i18next';
import type { Question } from './useConfirm';

export function useDiscardQuestion(): Question {
  const { t } = useTranslation();
  return {
    icon: PencilOff,
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    danger: true,
  };
}
