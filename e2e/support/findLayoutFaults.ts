/** Runs in the page. Lists clipped or off-screen text and controls under 44 points. */
export function findLayoutFaults() {
  const TOLERANCE = 1.5;
  const MIN_TOUCH_SIZE = 44;
  const CONTROLS =
    'button,[role=button],[role=link],[role=tab],[role=radio],[role=switch],[role=checkbox]';

  function isPresented(element) {
    return element.checkVisibility() && !element.closest('[aria-hidden=true]');
  }

  function isClipped(element, [start, end], overflowProperty, box) {
    for (let parent = element; parent; parent = parent.parentElement) {
      const overflow = getComputedStyle(parent)[overflowProperty];
      if (overflow === 'auto' || overflow === 'scroll') {
        return false;
      }
      const bounds = parent.getBoundingClientRect();
      if (
        overflow === 'hidden' &&
        (box[start] < bounds[start] - TOLERANCE ||
          box[end] > bounds[end] + TOLERANCE)
      ) {
        return true;
      }
    }
    return false;
  }

  function isTextClipped(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const box = element.getBoundingClientRect();
    const isTruncated =
      getComputedStyle(element).whiteSpace === 'nowrap' &&
      range.getBoundingClientRect().width > box.width + TOLERANCE;
    return (
      isTruncated ||
      isClipped(element, ['left', 'right'], 'overflowX', box) ||
      isClipped(element, ['top', 'bottom'], 'overflowY', box)
    );
  }

  function isTooSmall(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < MIN_TOUCH_SIZE - TOLERANCE;
  }

  function listFaults(selector, hasFault, description) {
    return [...document.querySelectorAll(selector)]
      .filter(element => isPresented(element) && hasFault(element))
      .map(
        element =>
          `${description}: ${element.ariaLabel ?? element.textContent}`,
      );
  }

  return [
    ...listFaults('[dir]', isTextClipped, 'clipped text'),
    ...listFaults(CONTROLS, isTooSmall, 'small control'),
  ];
}
