import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LinkButton, Screen } from '../../components';
import { useConfirm } from '../../hooks';
import { selectStartup, useAppSelector, useRuntime } from '../../redux';

// A keystore often fails only for a moment, and erasing loses unsent visits.
const TRIES_BEFORE_ERASING = 3;

export function UnreadableScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { startup } = useRuntime();
  const { failedTries } = useAppSelector(selectStartup);

  async function erase() {
    const agreed = await confirm({
      icon: Trash,
      danger: true,
      title: t('auth.erase.title'),
      message: t('auth.erase.message'),
      confirmLabel: t('auth.erase.confirm'),
    });
    if (agreed) {
      await startup.reset();
    }
  }

  return (
    <Screen
      width="narrow"
      footer={<Button label={t('common.retry')} onPress={startup.open} />}
    >
      <EmptyState
        icon={LockKeyhole}
        tone="amber"
        title={t('auth.unreadable.title')}
        message={t('auth.unreadable.message')}
      >
        {failedTries >= TRIES_BEFORE_ERASING && (
          <LinkButton
            tone="red"
            label={t('auth.erase.offer')}
            onPress={erase}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
