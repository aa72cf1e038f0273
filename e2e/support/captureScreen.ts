import { fileURLToPath } from 'node:url';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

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

/** Captures the state in which `text` is visible. */
export async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Resolves after ten idle frames with no change to the document and no pending SQLite request. */
function waitUntilSettled(page) {
  return page.evaluate(async () => {
    let idleFrameCount = 0;
    let pendingRequestCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (request) {
      pendingRequestCount += 1;
      this.addEventListener('message', () => (pendingRequestCount -= 1), { once: true });
      postMessage.call(this, request);
    };

    for (let frameCount = 0; idleFrameCount < 10 && frameCount < 120; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      // React renders a theme change over several frames, during which the document is unchanged.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
      idleFrameCount = pendingRequestCount > 0 ? 0 : idleFrameCount + 1;
    }
    Worker.prototype.postMessage = postMessage;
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
