import { VISIT_STEPS, type VisitStep } from '@doorproof/domain';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components';
import { useTheme } from '../../hooks';
import { RADIUS, SIZE, SPACE } from '../../themes';
import type { StepMark, Steps } from './useSteps';

interface StepStripProps {
  steps: Steps;
}

export const STEP_ICONS: Record<VisitStep, LucideIcon> = {
  contact: User,
  location: MapPin,
  photos: Camera,
  documents: FileText,
  outcome: ClipboardPen,
  review: Send,
};

const MARKS = {
  done: { icon: CircleCheck, tone: 'green' },
  error: { icon: CircleAlert, tone: 'red' },
} as const;

interface StepTabProps {
  step: VisitStep;
  mark: StepMark;
  current: boolean;
  onPress: (step: VisitStep) => void;
}

const StepTab = memo(function Tab({
  step,
  mark,
  current,
  onPress,
}: StepTabProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`visit.step.${step}`);
  return (
    <Touchable
      role="tab"
      aria-label={mark ? t(`visit.mark.${mark}`, { step: name }) : name}
      aria-selected={current}
      onPress={() => onPress(step)}
      style={styles.target}
    >
      <View
        style={[
          styles.disc,
          { backgroundColor: current ? colors.primary : colors.input },
        ]}
      >
        <Icon icon={STEP_ICONS[step]} tone={current ? 'onPrimary' : 'muted'} />
      </View>
      {mark && (
        <View style={[styles.mark, { backgroundColor: colors.page }]}>
          <Icon {...MARKS[mark]} size={SPACE.lg} />
        </View>
      )}
    </Touchable>
  );
});

export function StepStrip({ steps }: StepStripProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="tablist" aria-label={t('visit.steps')} style={styles.strip}>
      <View style={[styles.thread, { backgroundColor: colors.separator }]} />
      {VISIT_STEPS.map(step => (
        <StepTab
          key={step}
          step={step}
          mark={steps.markOf(step)}
          current={step === steps.current}
          onPress={steps.goTo}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  thread: {
    position: 'absolute',
    top: SIZE.touch / 2,
    left: SPACE.lg,
    right: SPACE.lg,
    height: 1,
  },
  target: { width: SIZE.touch, height: SIZE.touch, padding: SPACE.xs },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 1,
    borderRadius: RADIUS.pill,
  },
});
