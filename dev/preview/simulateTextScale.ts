import { Dimensions } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Imitates the system text size, which react-native-web does not implement. It drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from each element's React fiber.
 */
export function simulateTextScale(textScale: number): void {
  const applyFontScale = (): void => {
    Dimensions.get('window').fontScale = textScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    const elements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] > *, input, textarea',
    );
    // All sizes are read before any is written, because nested text inherits them.
    const measurements = [...elements]
      .filter(element => !scaledElements.has(element))
      .map(element => ({
        element,
        scale: Math.min(textScale, getMaxScale(element)),
        ...readTextMetrics(element),
      }));
    for (const { element, scale, fontSize, lineHeight } of measurements) {
      scaledElements.add(element);
      if (scale !== 1) {
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}

function readTextMetrics(element: Element): { fontSize: string; lineHeight: string } {
  const { fontSize, lineHeight } = getComputedStyle(element);
  return { fontSize, lineHeight };
}

function getMaxScale(element: Element): number {
  let fiber: Fiber | null =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] ?? null;
  for (; fiber !== null; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier !== undefined) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}
