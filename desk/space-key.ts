const PRESSED_BY_SPACE =
  '[role=checkbox], [role=radio], [role=tab], [role=combobox], [role=menuitem]';

/** Keyboard users expect Space to press all of these. react-native-web lets it press only buttons. */
export function pressOnSpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (
    key === ' ' &&
    target instanceof HTMLDivElement &&
    target.matches(PRESSED_BY_SPACE)
  ) {
    event.preventDefault();
    if (!repeat) {
      target.click();
    }
  }
}
