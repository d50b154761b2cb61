import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { settle } from '../../fakes';

type Name = string | RegExp;

// A render starts a request, whose reply causes another render, which may start a third.
const ROUNDS = 3;
const FRAME_MS = 20;

/** Makes something happen to the app, then lets it finish all that waits on no clock. */
export async function happen(event: () => unknown = () => {}) {
  await act(async () => void (await event()));
  for (let round = 0; round < ROUNDS; round++) {
    await act(async () => {
      await settle();
      jest.advanceTimersByTime(FRAME_MS);
    });
  }
}

/** Of several controls with that name it takes the last, which is the one in an open dialog. */
export async function tap(name: Name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await happen(() => void fireEvent.press(control));
}

export const choose = (name: Name) => tap(name, 'radio');

/** A tab of the app or a step of the wizard, whatever badge or mark it has. */
export const openTab = (name: string) =>
  tap(new RegExp(`^${name}(,|$)`), 'tab');

export async function pickFrom(dropdown: Name, option: Name) {
  await tap(dropdown, 'combobox');
  await tap(option, 'menuitem');
}

export async function type(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  await happen(() => fireEvent.changeText(input, text));
}
