import type { Case } from '@doorproof/domain';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeys } from '../../hooks';
import { SIZE, SPACE } from '../../themes';
import { IconButton, KeyCap, Touchable } from '../buttons';
import { Column } from '../layout';
import { Text } from '../text';
import { CaseFileView } from './CaseFileView';
import { PreloadedCase } from './PreloadedCase';

interface CasePaneProps {
  caseId: string;
  /** The list that it stands beside, and steps through. */
  cases: readonly Case[];
  onOpen: (item: Case) => void;
  onClose?: () => void;
  onDecided?: (decided: Case) => void;
}

export function CasePane({
  caseId,
  cases,
  onOpen,
  onClose,
  onDecided,
}: CasePaneProps) {
  const { t } = useTranslation();
  const index = cases.findIndex(({ id }) => id === caseId);
  const previous = cases[index - 1];
  const next = cases[index + 1];
  const toPrevious = previous && (() => onOpen(previous));
  const toNext = next && (() => onOpen(next));
  useKeys({ p: toPrevious, n: toNext, escape: onClose });

  return (
    <>
      <Column grow role="region" aria-label={t('common.case')}>
        <CaseFileView
          caseId={caseId}
          onDecided={onDecided}
          headerActions={
            <>
              <Step
                label={t('common.previous')}
                shortcut="P"
                onPress={toPrevious}
              />
              <Step label={t('common.next')} shortcut="N" onPress={toNext} />
              {onClose && (
                <IconButton
                  icon={X}
                  label={t('desk.pane.close')}
                  onPress={onClose}
                />
              )}
            </>
          }
        />
      </Column>
      {next && <PreloadedCase caseId={next.id} />}
    </>
  );
}

interface StepProps {
  label: string;
  shortcut: string;
  onPress: (() => void) | undefined;
}

function Step({ label, shortcut, onPress }: StepProps) {
  return (
    <Touchable
      aria-keyshortcuts={shortcut}
      disabled={!onPress}
      onPress={onPress}
      style={styles.step}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <KeyCap name={shortcut} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
