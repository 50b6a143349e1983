const MAX_CLICK_DISTANCE = 10;

/**
 * A phone cancels a press when a swipe starts. A browser still sends the click, because the swiped card
 * stays under the mouse. Returns a function that removes the listeners.
 */
export function suppressClickAfterDrag(): () => void {
  const controller = new AbortController();
  const options = {capture: true, signal: controller.signal};
  let startX = 0;
  window.addEventListener('mousedown', event => (startX = event.clientX), options);
  window.addEventListener(
    'click',
    event => {
      const isFromMouse = event.detail > 0;
      if (isFromMouse && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    options,
  );
  return () => controller.abort();
}
