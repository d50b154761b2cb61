import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Divider, Row } from '../../components';
import { SPACE } from '../../themes';
import type { Intake } from './useIntake';

export interface StepProps {
  intake: Intake;
  onBack: () => unknown;
  onNext: () => unknown;
}

interface StepFrameProps {
  back: ComponentProps<typeof Button>;
  next: ComponentProps<typeof Button>;
  /** Stands between the two buttons. */
  status?: ReactNode;
  children: ReactNode;
}

export function StepFrame({ back, next, status, children }: StepFrameProps) {
  return (
    <>
      <Column grow gap="md" style={styles.body}>
        {children}
      </Column>
      <Divider />
      <Row wrap gap="xl" style={styles.foot}>
        <Button kind="outline" {...back} />
        <Column basis={200}>{status}</Column>
        <Button {...next} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    paddingTop: SPACE.xs,
  },
  foot: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
