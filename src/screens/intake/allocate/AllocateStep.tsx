import type { Workload } from '@doorproof/domain';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FormFailure, Loaded, Text } from '../../../components';
import { useFailureText } from '../../../hooks';
import { useWorkloadsQuery } from '../../../redux/queries/intake-queries';
import { isWaiting } from '../entries';
import { Tally } from '../LookupStatus';
import { StepFrame, type StepProps } from '../StepFrame';
import { useAllocation, type AllocationChoices } from '../useAllocation';
import { AllocationBoard } from './AllocationBoard';

interface AllocateStepProps extends StepProps {
  choices: AllocationChoices;
}

const NOBODY: Workload[] = [];

export function AllocateStep({
  intake,
  choices,
  onBack,
  onNext,
}: AllocateStepProps) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const query = useWorkloadsQuery({});
  // Addresses that are found meanwhile wait their turn, so that the plan holds still.
  const [entries] = useState(intake.entries);
  const { assignments, team } = useAllocation(
    entries,
    query.data?.executives ?? NOBODY,
    choices,
  );
  const { sending, sendFailure } = intake;
  const staying = entries.filter(isWaiting).length - assignments.length;

  async function send() {
    if ((await intake.send(assignments)) === assignments.length) onNext();
  }

  function status() {
    if (sending) return <Tally of="sending" {...sending} />;
    if (sendFailure) return <FormFailure message={failureText(sendFailure)} />;
    return (
      staying > 0 && (
        <Text variant="small" tone="muted">
          {t('intake.allocate.staying', { count: staying })}
        </Text>
      )
    );
  }

  return (
    <StepFrame
      back={{
        label: t('intake.allocate.back'),
        disabled: sending !== undefined,
        onPress: onBack,
      }}
      next={{
        label: t('intake.allocate.send', { count: assignments.length }),
        busy: sending !== undefined,
        disabled: assignments.length === 0 || query.isFetching,
        onPress: send,
      }}
      status={status()}
    >
      <Loaded query={query}>
        {() =>
          team.length > 0 ? (
            <AllocationBoard
              assignments={assignments}
              team={team}
              choices={choices}
            />
          ) : (
            <EmptyState
              icon={Users}
              title={t('intake.allocate.nobody.title')}
              message={t('intake.allocate.nobody.message')}
              action={{ label: t('common.refresh'), onPress: query.refetch }}
            />
          )
        }
      </Loaded>
    </StepFrame>
  );
}
