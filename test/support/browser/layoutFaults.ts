/** Runs in the page. Lists the controls that are too small or have no label, and what overflows sideways. */
export function layoutFaults(leastTarget: number): string[] {
  const CONTROLS = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link']
    .map((role) => `[role=${role}]`)
    .concat('button', 'input', 'textarea');
  const PLAN = '[data-testid=plan-viewer]';
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const nameOf = (element: HTMLElement) =>
    (element.ariaLabel ?? element.innerText).replace(/\p{Private_Use}/gu, '').trim();
  // A row of chips scrolls sideways on purpose, and a plan's pins pan with it.
  const movesSideways = (element: HTMLElement | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      element.matches(PLAN) ||
      movesSideways(element.parentElement));

  const faults: string[] = [];
  const controls = shown(CONTROLS.join());
  for (const control of controls) {
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!nameOf(control)) faults.push(`No label: ${control.outerHTML.slice(0, 120)}`);
    // A pin is drawn small, but the plan gives a tap to the nearest one within a full target.
    const isPin = control.closest(PLAN) !== null;
    if (!isPin && Math.min(width, height) < leastTarget)
      faults.push(`Only ${width} × ${height}: ${nameOf(control)}`);
  }
  for (const element of [...controls, ...shown('div[dir=auto], h1')]) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > innerWidth + 1;
    if (isOutside && !movesSideways(element.parentElement))
      faults.push(`Overflows: ${nameOf(element)}`);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');
  return faults;
}
