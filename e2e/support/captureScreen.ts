import { fileURLToPath } from 'node:url';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

/** The last variant is the default one, in which the test continues. */
const VARIANTS = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
];

/** Saves the current state in light and dark at two widths, and checks it with axe. */
export async function captureScreen(page, name) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await waitUntilSettled(page);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.${width}.png` });
    if (width === 390)
      expect.soft(await listViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }
}

/** Resolves once the document has not changed for ten animation frames. */
function waitUntilSettled(page) {
  return page.evaluate(async () => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frameCount = 0; unchangedFrameCount < 10 && frameCount < 120; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      unchangedFrameCount += 1;
    }
    observer.disconnect();
  });
}

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // These two concern a browser's Tab key, which the phone app does not have.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
