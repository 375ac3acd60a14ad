import type { Page } from '@playwright/test';

/** Runs in the page. Props that limit scaling never reach the DOM, so they are read from React. */
function scaleTextElements(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  function getScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    const textElements = document.querySelectorAll<HTMLElement>('.app :is([dir=auto], input)');
    for (const element of textElements) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = getScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates Android's font size setting, which react-native-web fixes at 1. Call before `open`. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleTextElements, fontScale);
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
