import type { Visit } from '../../../services';
import type { Steps } from '../useSteps';

export interface StepProps {
  draft: Visit;
  steps: Steps;
}
