function describeModals() {
  for (const modal of document.querySelectorAll('[aria-modal]')) {
    modal.role ??= 'dialog';
    modal.ariaLabel ??= modal.querySelector('[role=menu]')?.ariaLabel ?? null;
  }
}

/**
 * A screen reader needs each modal's role and name. react-native-web takes the role
 * from one that another covers, and the dropdown library lets nobody name its own.
 */
export function keepModalsDescribed(): void {
  new MutationObserver(describeModals).observe(document.body, {
    subtree: true,
    attributeFilter: ['role'],
  });
}
