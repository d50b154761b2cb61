import { SECOND_MS, type NewCase } from '@doorproof/domain';
import { DOOR } from '../../fake-api';
import { choose, openTab, tap, type } from './gestures';
import { createStage, type Stage } from './stage';

export const EIGHT_HUNDRED_M_AWAY = { lat: DOOR.lat + 0.007195 };

export async function signInWithACase(details?: Partial<NewCase>) {
  const stage = createStage();
  const assigned = stage.api.addCase(stage.executive, details);
  await stage.signIn();
  return { ...stage, onServer: () => stage.api.caseFile(assigned) };
}

export const openCase = (customerName = 'Meera Nair') =>
  tap(new RegExp(customerName));

export async function startVisit(customerName?: string) {
  await openCase(customerName);
  await tap('Start verification');
}

export async function answerContact() {
  await choose('Self');
  await choose('Yes');
  await choose('Owned');
  await type('Years at address', '6');
}

/** Goes from the Contact step of a new draft to Review & submit. */
export async function fillInVisit(
  { wait }: Stage,
  { photos = 2, remarks = 'Met the customer at home.' } = {},
) {
  await answerContact();
  await tap('Next');
  await wait(SECOND_MS);
  await tap('Next');
  for (let taken = 0; taken < photos; taken++) {
    await tap('Take photo');
  }
  await openTab('Outcome');
  await choose('Positive');
  await type('Remarks', remarks);
  await tap('Next');
  await wait(SECOND_MS);
}

export async function submitVisit() {
  await tap('Submit');
  await tap('Back to cases');
}

/** From the list of cases, and back to it. */
export async function makeVisit(stage: Stage, customerName?: string) {
  await startVisit(customerName);
  await fillInVisit(stage);
  await submitVisit();
}
