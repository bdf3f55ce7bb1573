import { Dimensions, type TextProps } from 'react-native';

type Fiber = { return: Fiber | null; memoizedProps: TextProps | null };

const TEXT_SELECTOR = 'div[dir], h1[dir], span, input[dir], textarea';

/** Returns the largest scale that the nearest Text allows. react-native-web keeps those props out of the DOM. */
function getMaxScale(element: Element): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
    [];
  for (let fiber: Fiber | null = elementFiber; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Imitates the system's text size setting, which a browser lacks. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    ].filter(element => !scaledElements.has(element));
    // Every size is read before any is written, because nested text inherits its parent's.
    const sizes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        'font-size': parseFloat(fontSize),
        'line-height': parseFloat(lineHeight),
      };
    });
    elements.forEach((element, index) => {
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      Object.entries(sizes[index]).forEach(([property, size]) =>
        element.style.setProperty(property, `${size * scale}px`),
      );
    });
  }).observe(document.body, { childList: true, subtree: true });
}
