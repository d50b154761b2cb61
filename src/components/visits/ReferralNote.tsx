import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Banner } from '../feedback';

interface ReferralNoteProps {
  note: string | null;
}

export function ReferralNote({ note }: ReferralNoteProps) {
  const { t } = useTranslation();
  return note ? (
    <Banner
      tone="violet"
      icon={Undo}
      title={t('cases.detail.referredBack')}
      message={note}
    />
  ) : null;
}
