import {Dimensions, type TextProps} from 'react-native';

/** The elements that react-native-web renders for Text, nested Text and TextInput. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

/** Scales text as a phone's text-size setting does. react-native-web always reports a fontScale of 1. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      scaleText(element, Math.min(fontScale, getMaxMultiplier(element)));
    }
  }).observe(document.body, {childList: true, subtree: true});
}

function scaleText(element: HTMLElement, multiplier: number): void {
  const {fontSize, lineHeight} = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
  if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
}

/** react-native-web does not pass the scaling props to the DOM, so they are read from React's fibers. */
function getMaxMultiplier(element: HTMLElement): number {
  let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  for (; fiber && fiber.stateNode !== element.parentElement; fiber = fiber.return) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}
