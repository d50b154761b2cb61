import { VISIT_STEPS } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner, Column, Row, Text } from '../../components';
import { useAnnouncement, useShort, useTheme } from '../../hooks';
import { selectSaveState, useAppSelector, useField } from '../../redux';
import { SPACE } from '../../themes';
import { StepStrip } from './StepStrip';
import type { FrameProps } from './useSteps';

export function WizardTop({ visitId, steps }: FrameProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const short = useShort();
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const { drafts } = useField();
  const failed = useAppSelector(
    state => selectSaveState(state, visitId) === 'failed',
  );
  const name = t(`visit.step.${steps.current}`);
  useAnnouncement(name);

  // Between this and the keyboard, a small phone has no room for the field.
  if (short && typing && !failed) {
    return null;
  }
  return (
    <Column gap="xs" style={[styles.top, { borderColor: colors.separator }]}>
      <StepStrip steps={steps} />
      <Row wrap align="baseline">
        <Text role="heading" aria-level={2} variant="heading">
          {name}
        </Text>
        <Text variant="caption" tone="muted" style={styles.position}>
          {t('common.position', {
            number: VISIT_STEPS.indexOf(steps.current) + 1,
            total: VISIT_STEPS.length,
          })}
        </Text>
        <SaveMark visitId={visitId} />
      </Row>
      {failed && (
        <Banner
          tone="red"
          message={t('visit.save.failedMessage')}
          action={{ label: t('common.retry'), onPress: drafts.saveAgain }}
        />
      )}
    </Column>
  );
}

/** Apart, since it changes twice for each keystroke. */
function SaveMark({ visitId }: Pick<FrameProps, 'visitId'>) {
  const { t } = useTranslation();
  const saveState = useAppSelector(state => selectSaveState(state, visitId));
  return (
    <Text variant="caption" tone={saveState === 'failed' ? 'red' : 'muted'}>
      {t(`visit.save.${saveState}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  top: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  position: { flexGrow: 1 },
});
