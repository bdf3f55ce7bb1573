const MIN_TARGET_SIZE = 44;

/** Runs in the page. Returns one description for each problem of a control or text that a user can reach. */
function inspectPage(minTargetSize) {
  const CONTROL_SELECTOR =
    '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link], button, input, textarea';
  const problems = [];
  const findExposed = selector =>
    [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const getName = element =>
    // Icons are private-use characters, which no screen reader can speak.
    (element.ariaLabel ?? element.textContent).replace(/\p{Co}/gu, '').trim();
  const report = (element, problem) =>
    problems.push(`"${getName(element).slice(0, 40)}" ${problem}`);

  function isInHorizontalScrollView(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScrollView(element.parentElement))
    );
  }

  for (const element of findExposed('[tabindex="0"]')) {
    if (!element.matches(CONTROL_SELECTOR)) {
      report(element, 'is focusable but has no control role');
    }
  }
  for (const element of findExposed(CONTROL_SELECTOR)) {
    const { offsetWidth, offsetHeight } = element;
    if (getName(element) === '') {
      report(element, `has no name: ${element.cloneNode().outerHTML}`);
    }
    // The time input stands in for the system's picker, whose size iOS sets.
    if (
      Math.min(offsetWidth, offsetHeight) < minTargetSize &&
      !element.matches('.time-picker')
    ) {
      report(element, `is only ${offsetWidth}x${offsetHeight}`);
    }
  }
  for (const element of findExposed(`${CONTROL_SELECTOR}, [dir]`)) {
    const { left, right } = element.getBoundingClientRect();
    if (
      (left < -1 || right > innerWidth + 1) &&
      !isInHorizontalScrollView(element)
    ) {
      report(element, `overflows the window, from ${left} to ${right}`);
    }
  }
  return problems;
}

/** Returns the controls without a role, a name or a full-size target, and whatever overflows sideways. */
export function findAccessibilityProblems(page) {
  return page.evaluate(inspectPage, MIN_TARGET_SIZE);
}
