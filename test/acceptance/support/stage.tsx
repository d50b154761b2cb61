import { afterEach, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import App from '../../../App';
import { FIELD_SCREENS } from '../../../src/navigation/field-screens';
import type { Platform } from '../../../src/platform';
import { createFakeApi } from '../../fake-api';
import { createFakeClock, createFakePhone } from '../../fakes';
import { happen, tap, type } from './gestures';

// Nothing is laid out under Jest, and a dropdown opens only once it has been measured.
View.prototype.measureInWindow.mockImplementation(report =>
  report(0, 100, 320, 56),
);

// The libraries' own timers then fire inside a gesture, and never between two.
jest.useFakeTimers({
  doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'],
});

// React records a stack for every element, which at Jest's depth of 100 outweighs the render.
Error.stackTraceLimit = 6;

let closeApp = async () => {};
afterEach(() => closeApp());

interface Opening {
  /** Replaces parts of the phone's platform, as in `{ field: undefined, desk }`. */
  platform?: Partial<Platform>;
  width?: number;
}

/** An agency on the fake API, with one executive and a clock that only the test moves. */
export function createStage() {
  const clock = createFakeClock();
  const api = createFakeApi({ clock });
  const executive = api.addUser();
  const phones = new Map();

  function phoneOf({ id }) {
    if (!phones.has(id)) {
      phones.set(id, createFakePhone({ clock, http: api.http }));
    }
    return phones.get(id) as ReturnType<typeof createFakePhone>;
  }

  /** Kills the app that is open, and starts the real App on that user's own phone. */
  async function launch(
    user = executive,
    { platform: parts, width = 390 }: Opening = {},
  ) {
    await closeApp();
    const phone = phoneOf(user);
    const platform = { ...phone.platform, ...parts };
    Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
    const { unmount } = render(
      <App
        platform={platform}
        fieldScreens={platform.field && FIELD_SCREENS}
      />,
    );
    closeApp = async () => {
      closeApp = async () => {};
      phone.restart();
      unmount();
    };
    await happen();
  }

  return {
    clock,
    api,
    executive,
    supervisor: api.supervisor,
    /** The executive's. */
    phone: phoneOf(executive),
    phoneOf,
    launch,

    /** The first launch for that user. They stay signed in for later ones. */
    async signIn(user = executive, opening?: Opening) {
      await launch(user, opening);
      await type('Email', user.email);
      await type('Password', user.password);
      await tap('Sign in');
    },

    wait: (ms: number) => happen(() => clock.advance(ms)),
  };
}

export type Stage = ReturnType<typeof createStage>;
