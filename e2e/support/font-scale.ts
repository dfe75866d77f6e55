import type { Page } from '@playwright/test';

interface FontScalingProps {
  readonly allowFontScaling?: boolean;
  readonly maxFontSizeMultiplier?: number;
}

interface ReactFiber {
  readonly type: unknown;
  readonly return: ReactFiber | null;
  readonly memoizedProps: FontScalingProps | null;
}

/** Runs in the page, so it can use nothing from this module's scope. */
function scaleTextElements(fontScale: number): void {
  // react-native-web drops both props, so they are read from the components that render `element`.
  function getMaxScale(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber: ReactFiber | null = fiberEntry?.[1].return ?? null;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function scaleElement(element: HTMLElement): void {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.fontScale = String(scale);
  }

  // react-native-web sets `dir` on each TextInput and each outermost Text.
  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>('[dir="auto"]:not([data-font-scale])')
      .forEach(scaleElement);
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Emulates the phone's text size setting from the next page load on. It scales font sizes and line
 * heights linearly, as iOS does. `useWindowDimensions().fontScale` stays 1.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleTextElements, fontScale);
}
