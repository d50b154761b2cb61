import { createTranslator } from '../../../src/i18n';
import { accessFaults } from './access-faults';

// A control's name may go on with a count, a mark or a shortcut key.
const nameFrom = text =>
  new RegExp(`^${text.replace(/[.?()+]/g, '\\$&')}($|,| ?[A-Z]$)`);

/** Each gesture names its control by the key of its text, so that it works in any language. */
function gesturesOn(page, t) {
  const control = (role, key, values?) =>
    page
      .getByRole(role, {
        name: key instanceof RegExp ? key : nameFrom(t(key, values)),
      })
      .last();
  const clicking = role => (key, values?) => control(role, key, values).click();

  return {
    control,
    press: clicking('button'),
    choose: clicking('radio'),
    tick: clicking('checkbox'),
    openTab: clicking('tab'),
    type: (key, text) => control('textbox', key).fill(text),
    sees: (role, key, values?) => control(role, key, values).waitFor(),
    async pick(menu, option) {
      await control('combobox', menu).click();
      await control('menuitem', option).click();
    },
  };
}

/** Text that is still fading in would be measured at the wrong contrast. A spinner never ends. */
const motionHasEnded = () =>
  document
    .getAnimations()
    .every(
      ({ effect, playState }) =>
        playState !== 'running' || effect.getTiming().iterations === Infinity,
    );

async function switchTheme(page) {
  const [wasDark, ink] = await page.evaluate(() => [
    matchMedia('(prefers-color-scheme: dark)').matches,
    getComputedStyle(document.querySelector('[role=heading]')).color,
  ]);
  await page.emulateMedia({ colorScheme: wasDark ? 'light' : 'dark' });
  await page.waitForFunction(
    before =>
      getComputedStyle(document.querySelector('[role=heading]')).color !==
      before,
    ink,
  );
}

/** Walks an open phone or desk. A fault that axe finds fails the test, but lets the walk go on. */
export async function tourOf({ page }, expect) {
  await page.getByRole('heading').waitFor();
  const { t } = createTranslator(await page.getAttribute('html', 'lang'));
  const { control, ...gestures } = gesturesOn(page, t);

  /** Once the screen has loaded, axe looks at it in both themes. */
  async function inspect(screen) {
    await control('progressbar', 'common.loading').waitFor({ state: 'hidden' });
    await page.waitForFunction(motionHasEnded);
    const faults = await accessFaults(page);
    await switchTheme(page);
    faults.push(...(await accessFaults(page, { runOnly: 'color-contrast' })));
    expect.soft(faults, String(screen)).toEqual([]);
  }

  const inspectAfter = gesture => async (key, values?) => {
    await gesture(key, values);
    await inspect(key);
  };

  /** What the keyboard opens must take the focus, and give it back on Escape. */
  const inspectOpenedBy = role => async (key, values?) => {
    const opener = await control(role, key, values).elementHandle();
    const beneath = await page.$('[role=dialog]');
    await opener.waitForElementState('enabled');
    await opener.press('Enter');
    await page.waitForFunction(
      old =>
        ![null, old].includes(document.activeElement.closest('[role=dialog]')),
      beneath,
    );
    await inspect(key);
    await page.keyboard.press('Escape');
    await page.waitForFunction(
      element => element === document.activeElement,
      opener,
    );
  };

  async function enter({ email, password }) {
    await gestures.type('auth.email', email);
    await gestures.type('auth.password', password);
    await gestures.press('auth.signIn');
  }

  return {
    ...gestures,
    t,
    enter,
    inspect,
    inspectScreen: inspectAfter(gestures.press),
    inspectTab: inspectAfter(gestures.openTab),
    inspectDialog: inspectOpenedBy('button'),
    inspectMenu: inspectOpenedBy('combobox'),

    async inspectMap() {
      const map = await (await page.waitForSelector('iframe')).contentFrame();
      await map.getByRole('button').first().waitFor();
      expect.soft(await accessFaults(map), 'The map').toEqual([]);
    },

    /** Sends a form that is not ready. It must announce an error, and focus the field that it describes. */
    async inspectErrors(button, field?) {
      await gestures.press(button);
      const alertId = await page.getByRole('alert').first().getAttribute('id');
      if (field) {
        await control('textbox', field)
          .and(page.locator(`:focus[aria-describedby="${alertId}"]`))
          .waitFor();
      }
      await inspect(button);
    },

    /** From where the focus is, the Tab key must reach these controls in turn. */
    async tabsThrough(...keys) {
      for (const key of keys) {
        await page.keyboard.press('Tab');
        expect(await page.getAttribute(':focus', 'aria-label')).toBe(t(key));
      }
    },

    /** Ends in Profile, with the app following the device's theme, which `inspect` switches. */
    async signIn(user) {
      await enter(user);
      await gestures.openTab('common.tabs.Profile');
      await gestures.choose('profile.theme.system');
    },
  };
}
