import type { VisitStep } from '@doorproof/domain';
import type { ComponentType } from 'react';
import { ContactStep } from './ContactStep';
import { DocumentsStep } from './DocumentsStep';
import { LocationStep } from './LocationStep';
import { OutcomeStep } from './OutcomeStep';
import { PhotosStep } from './PhotosStep';
import { ReviewStep } from './ReviewStep';
import type { StepProps } from './step-props';

export type { StepProps };

export const STEP_VIEWS: Record<VisitStep, ComponentType<StepProps>> = {
  contact: ContactStep,
  location: LocationStep,
  photos: PhotosStep,
  documents: DocumentsStep,
  outcome: OutcomeStep,
  review: ReviewStep,
};
